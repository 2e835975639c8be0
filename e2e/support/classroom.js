import { expect } from './index.js';

export const classPath = (session) => `/app/class/${session.id}`;

export const controlsOf = (page) => page.getByRole('toolbar', { name: 'Class controls' });

/** A control's name goes on with its count, as in "Chat, 2". */
export const buttonFor = (within, title) =>
  within.getByRole('button', { name: new RegExp(`^${title}(,|$)`) });

/** Takes a page at a class link into the class, through the device check if it gets one. */
export async function enterClass(page) {
  const enter = page.getByRole('button', { name: 'Enter class' });
  await expect(enter.or(controlsOf(page))).toBeVisible();
  if (await enter.isVisible()) await enter.click();
  await expect(controlsOf(page)).toBeVisible();
  return page;
}

/** Presses a class control, whether it is on the bar or behind "More". */
export async function pressControl(page, title) {
  const onBar = buttonFor(controlsOf(page), title);
  const more = buttonFor(controlsOf(page), 'More');
  await expect(onBar.or(more).first()).toBeVisible();
  if (await onBar.isVisible()) return onBar.click();
  await more.click();
  return buttonFor(page.getByRole('region', { name: 'More', exact: true }), title).click();
}

/** Opens a panel at any screen size, and returns its locator. */
export async function openClassPanel(page, title) {
  const panel = page.getByRole('region', { name: title, exact: true });
  if (!(await panel.isVisible())) await pressControl(page, title);
  await expect(panel).toBeVisible();
  return panel;
}

export const closeClassPanel = (page) => page.getByRole('button', { name: 'Close panel' }).click();

/** A person's tile in one `place` on the stage: "Podium", "Front of class" or "Students". */
export const tileOf = (page, place, person) =>
  page
    .getByRole('group', { name: place, exact: true })
    .getByLabel(new RegExp(`^${person.user.displayName}( \\(you\\))?,`));

const confirm = (page, label) =>
  buttonFor(page.getByRole('dialog', { name: /\?$/ }), label).click();

export async function leaveClass(page) {
  await buttonFor(page, 'Leave').click();
  await confirm(page, 'Leave class');
}

export async function endClass(page) {
  const beside = buttonFor(page, 'End class');
  await ((await beside.isVisible()) ? beside.click() : pressControl(page, 'End class'));
  await confirm(page, 'End class');
}

/** A page's sockets, which can be cut and mended. Give `beforeLoad` to `openAs`. */
export function socketLine() {
  const open = new Set();
  let isCut = false;
  return {
    beforeLoad: (page) =>
      page.routeWebSocket(/socket\.io/, (near) => {
        if (isCut) near.close();
        else open.add(near).add(near.connectToServer());
      }),
    async cut() {
      isCut = true;
      await Promise.all([...open].map((end) => end.close()));
    },
    mend: () => void (isCut = false),
  };
}
