import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { FrozenTable } from '@/components/records/FrozenTable';
import { Text } from '@/components/Text';
import { WIDTHS } from '@/constants/theme';
import { whenText } from '@/utils/wording';
import { cellValue, pointsText } from '#rules/gradebook.js';

function StudentName({ name, email }) {
  const withEmail = useWindowDimensions().width >= WIDTHS.twoColumns;
  return (
    <>
      <Text variant="label" numberOfLines={withEmail ? 1 : 2}>
        {name}
      </Text>
      {withEmail && (
        <Text variant="caption" color="muted" numberOfLines={1}>
          {email}
        </Text>
      )}
    </>
  );
}

const STUDENT_COLUMN = {
  heading: (
    <Text variant="label" color="berry">
      Student
    </Text>
  ),
  cell: ({ name, email }) => <StudentName name={name} email={email} />,
};

const column = (key, title, detail, cellOf) => ({
  key,
  heading: (
    <>
      <Text variant="label" color="berry" centered numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" color="muted" centered numberOfLines={1}>
        {detail}
      </Text>
    </>
  ),
  cell(student) {
    const cell = cellOf(student);
    const inWords = cellValue(cell) !== cell;
    return (
      <Text
        variant={inWords ? 'caption' : 'label'}
        color={inWords ? 'muted' : 'text'}
        centered
        // A phone's screen reader does not read a table's headings by itself.
        accessibilityHint={`${student.name}, ${title}, ${detail}`}
      >
        {cellValue(cell)}
      </Text>
    );
  },
});

const SUMS = column('total', 'Total', 'of possible', (row) => `${row.total} / ${row.possible}`);

/** Says what a total still lacks, so that ungraded work is not read as a 0. */
function Total({ student }) {
  const ungraded = student.grades.filter((cell) => cell === 'not_graded').length;
  return (
    <>
      {SUMS.cell(student)}
      {ungraded > 0 && (
        <Text variant="caption" color="muted" centered>
          {ungraded} to grade
        </Text>
      )}
    </>
  );
}

const columnsOf = ({ activities, sessions }) => [
  { ...SUMS, cell: (student) => <Total student={student} /> },
  ...activities.map(({ id, title, totalPoints }, index) =>
    column(id, title, pointsText(totalPoints), (student) => student.grades[index]),
  ),
  ...sessions.map(({ id, heldAt }, index) =>
    column(
      id,
      'Participation',
      whenText(heldAt, 'd MMM, p'),
      (student) => student.participation[index],
    ),
  ),
];

export function GradeTable({ gradebook }) {
  return (
    <FrozenTable
      label="Grades"
      items={gradebook.students}
      keyOf={(student) => student.userId}
      frozen={STUDENT_COLUMN}
      columns={useMemo(() => columnsOf(gradebook), [gradebook])}
    />
  );
}
