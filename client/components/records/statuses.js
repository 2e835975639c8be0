/** The Badge of each attendance status. */
export const STATUSES = {
  present: { label: 'Present', icon: 'checkmark-circle', tone: 'success' },
  late: { label: 'Late', icon: 'time', tone: 'warning' },
  absent: { label: 'Absent', icon: 'close-circle', tone: 'danger' },
  away: { label: 'Not in class', icon: 'ellipse-outline', tone: 'info' },
  not_enrolled: { label: 'Not enrolled', icon: 'remove-circle', tone: 'neutral' },
  not_held: { label: 'Not marked', icon: 'remove-circle', tone: 'neutral' },
};
