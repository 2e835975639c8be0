export const FLAGS = {
  help: { label: 'Needs help', icon: 'help-buoy', tone: 'danger' },
  helped: { label: 'Being helped', icon: 'people', tone: 'info' },
  quiet: { label: 'Quiet', icon: 'volume-mute', tone: 'warning' },
  dominated: { label: 'One voice', icon: 'megaphone', tone: 'warning' },
  behind: { label: 'Behind', icon: 'time', tone: 'warning' },
};

/** The badge for a room's chief concern, if it has one. */
export function flagOf({ help }, concern) {
  if (help) return help.takenBy ? FLAGS.helped : FLAGS.help;
  return concern === 'help' ? undefined : FLAGS[concern];
}
