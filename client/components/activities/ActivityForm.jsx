import { useField, useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';

import { FoldedQuestion, QuestionEditor } from '@/components/activities/QuestionEditor';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChipChoice } from '@/components/Chip';
import { DateTimeField } from '@/components/DateTimeField';
import { Form, SubmitButton } from '@/components/Form';
import { Labelled, TextField } from '@/components/Input';
import { Notice } from '@/components/Notice';
import { ScrollBody } from '@/components/Screen';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { serverNow } from '@/services/serverClock';
import { choicesOf, pointsText, TARGETS } from '@/utils/activities';
import { countOf } from '@/utils/wording';
import { ACTIVITY_LIMITS, ACTIVITY_TYPES, draftSchema, launchProblems } from '#rules/activities.js';
import { sumPoints } from '#rules/scoring.js';

const TYPES = choicesOf(ACTIVITY_TYPES);
const NEW_QUESTION = { kind: 'single', prompt: '', options: ['', ''], correct: [], points: 1 };
const NEW_DRAFT = {
  type: 'quiz',
  title: '',
  questions: [NEW_QUESTION],
  timeLimitMin: null,
  dueAt: null,
  target: 'class',
};

function ChoiceField({ name, label, hint, options }) {
  const [{ value }, , { setValue }] = useField(name);
  return (
    <Labelled label={label} hint={hint}>
      <ChipChoice
        label={label}
        options={options}
        value={value}
        onChange={(next) => setValue(next)}
      />
    </Labelled>
  );
}

function Settings() {
  const { type, target } = useFormikContext().values;
  return (
    <Card>
      <ChoiceField
        name="type"
        label="Type"
        options={TYPES}
        hint={type === 'poll' && 'A poll has no points or correct answers. Staff see its tally.'}
      />
      <TextField name="title" label="Title" />
      <TextField
        name="timeLimitMin"
        label="Time limit in minutes"
        hint="Optional. It runs from when each student starts."
        inputMode="numeric"
      />
      <DateTimeField optional name="dueAt" label="Due" hint="Optional." />
      <ChoiceField
        name="target"
        label="For"
        options={TARGETS}
        hint={target === 'rooms' && 'You choose the rooms when you launch it in class.'}
      />
    </Card>
  );
}

/** One question is open at a time, which keeps a long test quick to type in and to scroll. */
function Questions() {
  const { values, setFieldValue } = useFormikContext();
  const { questions, type } = values;
  const [openIndex, setOpenIndex] = useState(0);
  // Each opening mounts a fresh editor, whose focus scrolls it into view as the last one folds.
  const [openings, setOpenings] = useState(0);
  const others = questions.filter((_, index) => index !== openIndex);

  function open(index) {
    setOpenIndex(index);
    setOpenings(openings + 1);
  }
  function add() {
    setFieldValue('questions', [...questions, NEW_QUESTION]);
    open(questions.length);
  }
  function arrange(list, index) {
    setFieldValue('questions', list);
    setOpenIndex(index);
  }
  const move = (to) =>
    arrange([...others.slice(0, to), questions[openIndex], ...others.slice(to)], to);

  return (
    <>
      {questions.map((_, index) =>
        index === openIndex ? (
          <QuestionEditor
            key={`opening ${openings}`}
            autoFocus={openings > 0}
            index={index}
            isLast={index === questions.length - 1}
            scored={type !== 'poll'}
            onMove={move}
            onRemove={() => arrange(others, null)}
          />
        ) : (
          <FoldedQuestion key={index} index={index} onOpen={() => open(index)} />
        ),
      )}
      {questions.length < ACTIVITY_LIMITS.questions && (
        <Button kind="quiet" icon="add" label="Add question" onPress={add} />
      )}
    </>
  );
}

function Readiness() {
  const { values, isValid } = useFormikContext();
  if (!isValid) return null;
  const draft = draftSchema.cast(values, { assert: false });
  const problems = launchProblems(draft, serverNow());
  if (problems.length > 0) {
    return (
      <Notice
        message="You can save it now. Before it can be launched:"
        detail={problems.join('\n')}
      />
    );
  }
  const count = countOf(draft.questions.length, 'question');
  const total = pointsText(sumPoints(draft.questions.map((question) => question.points)));
  return (
    <Notice
      icon="checkmark-circle"
      message="Ready to launch once it is saved"
      detail={draft.type === 'poll' ? count : `${count} · ${total}`}
    />
  );
}

/** The first error in words, since its field may be far up the page. */
function firstError({ questions = [], ...settings }) {
  const index = questions.findIndex(Boolean);
  const inQuestion = Object.values(questions[index] ?? {})
    .flat()
    .find(Boolean);
  return Object.values(settings)[0] ?? `Question ${index + 1}: ${inQuestion}`;
}

function Fields({ saved, onDone }) {
  const { dirty, errors, isValid, submitCount } = useFormikContext();
  useLeaveGuard(dirty && !saved);
  const leave = useEffectEvent(onDone);
  useEffect(() => {
    if (saved) leave();
  }, [saved]);
  return (
    <ScrollBody>
      <Settings />
      <Questions />
      <Readiness />
      {submitCount > 0 && !isValid && (
        <Notice tone="danger" message="Not saved yet" detail={firstError(errors)} />
      )}
      <SubmitButton label="Save draft" icon="save" />
    </ScrollBody>
  );
}

/** Edits `draft`, or a new one. `onDone` is called once `onSave` has succeeded. */
export function ActivityForm({ draft = NEW_DRAFT, onSave, onDone }) {
  const [saved, setSaved] = useState(false);
  async function save(values) {
    await onSave(values);
    setSaved(true);
  }
  return (
    <Form
      schema={draftSchema}
      initialValues={{ ...draft, dueAt: draft.dueAt && new Date(draft.dueAt) }}
      onSubmit={save}
    >
      <Fields saved={saved} onDone={onDone} />
    </Form>
  );
}
