import { PERSON_FILLS } from '@/constants/theme';
import { compareNames } from '#rules/names.js';

export const personFill = (userId) =>
  PERSON_FILLS[parseInt(userId.slice(-4), 16) % PERSON_FILLS.length];

/** The first letters of a name's first two words, in any script. */
export function initialsOf(name) {
  const words = name.split(' ').slice(0, 2);
  return words
    .map((word) => [...word.replace(/^[(["']+/, '')][0])
    .join('')
    .toUpperCase();
}

export const byName = (a, b) => compareNames(a.name, b.name);

const withoutAccents = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** A test for text that holds every typed word, in any order, case or accents. */
export function searchFor(typed) {
  const words = withoutAccents(typed).match(/[^\s,]+/g) ?? [];
  return (text) => words.every((word) => withoutAccents(text).includes(word));
}
