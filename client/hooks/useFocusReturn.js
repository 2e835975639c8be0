/** A phone's screen reader finds its own way back. */
export function useFocusReturn() {}
