/** Unless a second family is named, browsers draw the letters that a font lacks with serifs. */
export const fontStack = (family) => `${family}, System`;
