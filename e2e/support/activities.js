import { expect } from './index.js';

export const activitiesPath = (course) => `/app/course/${course.id}/activities`;
export const runnerPath = (activity) => `/app/activity/${activity.id}`;

export const groupIn = (scope, name) => scope.getByRole('group', { name, exact: true });

export const questionIn = (scope, number) => groupIn(scope, `Question ${number}`);

/** The right option of one of `sumQuestions`, or a wrong one. */
export function sumOption(scope, number, rightly = true) {
  const name = new RegExp(rightly ? `^${2 * number}$` : `^(?!${2 * number}$)`);
  return questionIn(scope, number).getByRole('radio', { name }).first();
}

export async function confirmWith(page, name) {
  const button = page.getByRole('dialog').getByRole('button', { name, exact: true });
  await button.click();
  await expect(button).toBeHidden();
}

export async function attachFile(page, name, content) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Attach a file' }).click();
  await (await choosing).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

/** Cuts the browser's network, but keeps the app's own files at hand, as a phone has them. */
export async function goOffline(page) {
  await page
    .context()
    .route('**/app/**', async (route) => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(true);
}

export async function goOnline(page) {
  await page.context().unrouteAll({ behavior: 'wait' });
  await page.context().setOffline(false);
}
