#!/usr/bin/env node
import { backUp, restore } from './backup.js';
import { runCommand, SetupProblem } from './problem.js';
import { serve } from './serve.js';
import { describeSettings } from './settings.js';
import { readManifest } from './setUp.js';

const USAGE = `Usage:
  virtual-classroom                  Start the server
  virtual-classroom backup FOLDER    Copy the database and uploads into a new folder
  virtual-classroom restore FOLDER   Load a backup into a new DATA_DIR
  virtual-classroom --help           Show this, and the settings
  virtual-classroom --version`;

const showHelp = () =>
  console.log(`${USAGE}\n\nSettings are optional environment variables:\n${describeSettings()}`);

// A command takes exactly as many arguments as its function does.
const COMMANDS = new Map([
  ['start', () => serve(process.env)],
  ['backup', (folder) => backUp(process.env, folder)],
  ['restore', (folder) => restore(process.env, folder)],
  ['--help', showHelp],
  ['-h', showHelp],
  ['--version', () => console.log(readManifest().version)],
]);

await runCommand(() => {
  const [name = 'start', ...args] = process.argv.slice(2);
  const command = COMMANDS.get(name);
  if (command?.length !== args.length) throw new SetupProblem(USAGE);
  if (args.some((arg) => !arg || arg.startsWith('-'))) throw new SetupProblem(USAGE);
  return command(...args);
});
