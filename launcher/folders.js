import { access, constants, mkdir } from 'node:fs/promises';

import { SetupProblem } from './problem.js';

/** Makes the folder that a setting names, closed to other users, and checks that it is writable. */
export async function prepareFolder(setting, folder) {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await access(folder, constants.W_OK);
  } catch (error) {
    throw new SetupProblem(
      `${folder} cannot be written to (${error.code}). Set ${setting} to a folder of this user's.`,
    );
  }
}
