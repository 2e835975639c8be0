/** Phones have a back button or gesture instead. */
export function useStrayEscape() {}
