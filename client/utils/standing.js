import { ROLE_LABELS } from '#rules/permissions.js';

/** What someone is in a class. A visitor is verified, but not in the course. */
export const standingText = ({ role, guest }) => ROLE_LABELS[role] ?? (guest ? 'Guest' : 'Visitor');
