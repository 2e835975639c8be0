/** The list after a tap on `item`: without it if it was there, and else with it. */
export const toggled = (list, item) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

export const idsOf = (items) => items.map((item) => item.id);
