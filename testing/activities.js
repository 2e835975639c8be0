/** One question of each kind, worth 2, 3, 4 and 5 points. */
export const MIXED_QUESTIONS = [
  {
    kind: 'single',
    prompt: 'Which part of a cell holds its DNA?',
    options: ['Nucleus', 'Membrane', 'Ribosome'],
    correct: [0],
    points: 2,
  },
  {
    kind: 'multi',
    prompt: 'Which are found only in plant cells?',
    options: ['Cell wall', 'Chloroplasts', 'Mitochondria'],
    correct: [0, 1],
    points: 3,
  },
  { kind: 'text', prompt: 'Why do cells divide?', points: 4 },
  { kind: 'file', prompt: 'Attach your drawing of a cell.', points: 5 },
];

/** A list of values in the order of an activity's questions, keyed by question id. */
export const inOrder = ({ questions }, values) =>
  Object.fromEntries(
    values.flatMap((value, index) => (value === undefined ? [] : [[questions[index].id, value]])),
  );
