import { countOf } from '@/utils/wording';

export const namesOf = (people) => people.map((person) => person.name).join(', ');

/** "5 students", "5 students, 1 offline" */
export function headcountOf(members) {
  const students = members.filter((member) => !member.staff);
  const offline = students.filter((student) => student.offline).length;
  return countOf(students.length, 'student') + (offline > 0 ? `, ${offline} offline` : '');
}

export const submittedText = ({ submitted, assigned }) => `${submitted} of ${assigned} submitted`;
