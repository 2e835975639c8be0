import { byName } from '@/utils/people';
import { ROLES } from '#rules/permissions.js';

/** Without case, accents or punctuation, so that "obrien" finds "O’Brién". */
const plain = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’.,-]/g, '')
    .toLowerCase();

const rankOf = ({ role }) => (role ? ROLES.indexOf(role) : ROLES.length);

/** Those whose names hold every word of `search`: staff first, then by name. */
export function findPeople(people, search) {
  const words = plain(search).split(/\s+/).filter(Boolean);
  return people
    .filter(({ name }) => words.every((word) => plain(name).includes(word)))
    .sort((a, b) => rankOf(a) - rankOf(b) || byName(a, b));
}
