export const buttonIn = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Asks for a code on the sign-in screen or the verify sheet, and waits for the box to type it in. */
export async function askForCode(page, email) {
  await page.getByLabel('E-mail address').fill(email);
  await buttonIn(page, 'Send code').click();
  await page.getByLabel('6-digit code').waitFor();
}

export async function enterCode(page, code) {
  await page.getByLabel('6-digit code').fill(code);
  await buttonIn(page, 'Verify').click();
}

export async function signInByCode(page, { mailbox }, email) {
  await askForCode(page, email);
  await enterCode(page, mailbox.readCode(email));
}

/** Signs in with an address that the server has not seen, and gives the new account its name. */
export async function signUp(page, product, name) {
  await signInByCode(page, product, `${crypto.randomUUID()}@school.example`);
  await page.getByLabel('Your name').fill(name);
  await buttonIn(page, 'Continue').click();
}
