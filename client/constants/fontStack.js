/** Phones find the letters that a font lacks in the system's fonts by themselves. */
export const fontStack = (family) => family;
