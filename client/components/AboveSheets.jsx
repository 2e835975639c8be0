/** On Android a sheet has a window of its own, and what is put here shows through its scrim. */
export { Fragment as AboveSheets } from 'react';
