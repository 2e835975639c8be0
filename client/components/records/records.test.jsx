import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { AttendanceReport } from '@/components/records/AttendanceReport';
import { GradeTable } from '@/components/records/GradeTable';

const many = (length, make) => Array.from({ length }, (_, index) => make(index + 1));

beforeEach(() => jest.useFakeTimers());

test('a large gradebook draws only the cells near the screen, wherever it is scrolled', () => {
  const activities = many(100, (id) => ({ id, title: `Quiz ${id}`, totalPoints: 10 }));
  const students = many(1000, (userId) => ({
    userId,
    name: `Student ${userId}`,
    grades: many(100, (quiz) => (userId === 1000 && quiz === 100 ? 'not_graded' : 7)),
    total: 700,
    possible: 1000,
  }));
  render(<GradeTable gradebook={{ activities, students, sessions: [] }} />);
  const layout = { width: 350, height: 600 };
  fireEvent(screen.root, 'layout', { nativeEvent: { layout } });
  expect(screen.getByText('Student 1')).toBeOnTheScreen();
  expect(screen.queryByText('Quiz 100')).toBeNull();

  for (const scroller of screen.UNSAFE_getAllByType(ScrollView)) {
    fireEvent.scroll(scroller, { nativeEvent: { contentOffset: { x: 1e6, y: 1e6 } } });
  }
  for (const text of ['Student 1000', 'Quiz 100', 'Not yet graded']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getAllByText('7').length).toBeLessThan(300);
});

test('the attendance report charts the statuses and lists minutes and participation', () => {
  const participation = { talkSeconds: null, chatCount: 1, handRaises: 0, responses: 0, score: 2 };
  const report = {
    session: { state: 'ended' },
    judgedFrom: '2027-03-01T09:00Z',
    judgedTo: '2027-03-01T10:00Z',
    students: [
      { userId: 'ann', name: 'Ann', status: 'present', minutes: 60, participation },
      { userId: 'bob', name: 'Bob', status: 'late', minutes: 45, participation },
    ],
  };
  render(<AttendanceReport report={report} />);
  expect(screen.getByLabelText('Attendance chart: 1 present, 1 late')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bob')).toHaveTextContent(
    /Late45 minutesParticipation 2 of 100Talk time not measured/,
  );
});
