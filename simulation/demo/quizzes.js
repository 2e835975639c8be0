const choice = (prompt, options, ...correct) => ({
  kind: correct.length > 1 ? 'multi' : 'single',
  prompt,
  options,
  correct,
  points: 2,
});

export const QUIZ = {
  title: 'Parts of a cell',
  timeLimitMin: 5,
  questions: [
    choice('Where does a plant cell keep most of its DNA?', ['Vacuole', 'Nucleus', 'Cell wall'], 1),
    choice('Which part builds proteins?', ['Ribosome', 'Lysosome', 'Cell membrane'], 0),
    choice('Which of these has no nucleus?', ['A yeast cell', 'A nerve cell', 'A bacterium'], 2),
    choice(
      'Which do plant cells have that animal cells lack?',
      ['Chloroplasts', 'Mitochondria', 'A cell wall', 'Cytoplasm'],
      0,
      2,
    ),
    choice('Which gas do mitochondria use up?', ['Nitrogen', 'Oxygen', 'Carbon dioxide'], 1),
  ],
};

export const EARLIER_QUIZ = {
  title: 'Using a microscope',
  questions: [
    choice('Which lens do you start with?', ['The weakest', 'The strongest'], 0),
    choice('A 10× eyepiece and a 40× lens magnify by how much?', ['50×', '400×', '4,000×'], 1),
    choice('Why stain a slide?', ['To add contrast', 'To enlarge the cells'], 0),
    choice('Which knob is safe at high power?', ['Coarse focus', 'Fine focus'], 1),
    choice('What holds the slide?', ['The base', 'The arm', 'The stage'], 2),
  ],
};

/** The key to a question of QUIZ, unless the question has since been edited. */
export const recall = ({ prompt, options }) =>
  QUIZ.questions.find((known) => known.prompt === prompt && `${known.options}` === `${options}`)
    ?.correct;
