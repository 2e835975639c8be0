import { PALETTES } from '@/constants/theme';
import { useAccount } from '@/stores/account';

const { onFill, brandFill } = PALETTES.light;

// The focus ring has two tones, so that it shows on cards, on the bars and on the stage alike.
const PAGE_STYLES = `
  :root { color-scheme: light dark; }
  iframe { color-scheme: light; } /* Otherwise a see-through page gets a white ground. */
  :focus-visible {
    outline: 2px solid ${onFill};
    box-shadow: 0 0 0 4px ${brandFill} !important;
  }
  input:focus-visible, textarea:focus-visible {
    outline-width: 1px;
    box-shadow: 0 0 0 3px ${brandFill} !important;
  }`;

const PRESSED_BY_SPACE = ['checkbox', 'radio', 'switch', 'tab', 'menuitem'];
const ARROW_STEPS = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

function neighbouringRadio(radio, step) {
  const group = radio.closest('[role=radiogroup]') ?? radio.parentElement;
  const radios = [...group.querySelectorAll('[role=radio]:not([aria-disabled=true])')];
  return radios.at((radios.indexOf(radio) + step) % radios.length);
}

/** react-native-web gives these roles Enter alone, where people expect Space and the arrows. */
function controlChosenBy({ key, target, repeat, altKey, metaKey }) {
  const role = target.getAttribute?.('role');
  if (repeat || altKey || metaKey) return null;
  if (key === ' ' && PRESSED_BY_SPACE.includes(role)) return target;
  if (key in ARROW_STEPS && role === 'radio') return neighbouringRadio(target, ARROW_STEPS[key]);
  return null;
}

document.head.append(Object.assign(document.createElement('style'), { textContent: PAGE_STYLES }));

document.addEventListener('keydown', (event) => {
  const control = controlChosenBy(event);
  if (!control) return;
  event.preventDefault();
  control.focus();
  control.click();
});

let first = {};

/**
 * The first half of a double click can bring another control under the pointer: a dialog's confirm
 * button, Admit for the next person in the lobby, or Withdraw in place of Ask for help. The second
 * half was not meant for that.
 */
function dropStrayClick(event) {
  const control = event.target.closest('[tabindex], button, a');
  const words = control?.textContent;
  if (event.detail === 1) first = { control, words };
  if (event.detail !== 2 || (control === first.control && words === first.words)) return;
  event.preventDefault();
  event.stopPropagation();
}

for (const type of ['mousedown', 'click']) window.addEventListener(type, dropStrayClick, true);

// Every tab follows one account, so signing out leaves none open on a shared computer.
window.addEventListener('storage', ({ key }) => {
  if (key === useAccount.persist.getOptions().name) useAccount.persist.rehydrate();
});

// Browsers hold this back from a server on plain http, where all but capture should still work.
crypto.randomUUID ??= () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    (crypto.getRandomValues(new Uint8Array(1))[0] % 16).toString(16),
  );
