/** Something that whoever runs the command can put right. It is printed without a stack trace. */
export class SetupProblem extends Error {}

/** Runs a command-line program, and exits with a message if it meets a SetupProblem. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupProblem ? `\n${error.message}` : error);
    process.exit(1);
  }
}
