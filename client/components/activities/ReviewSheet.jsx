import { useField } from 'formik';
import { useState } from 'react';

import { QuestionBlock } from '@/components/activities/QuestionBlock';
import { VersionNotice } from '@/components/activities/VersionNotice';
import { Badge } from '@/components/Badge';
import { ChipChoice } from '@/components/Chip';
import { Fetched } from '@/components/Fetched';
import { Form, SubmitButton } from '@/components/Form';
import { TextField } from '@/components/Input';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/components/Stack';
import { useReview } from '@/hooks/useGrading';
import { submissionBadge } from '@/utils/activities';
import { marksSchema } from '#rules/activities.js';
import { pointsEarned, questionsToMark } from '#rules/scoring.js';

/** The form holds only what this grader typed, so saving leaves another grader's points alone. */
function PointsField({ question, number, stored }) {
  const name = `marks.${question.id}`;
  const [{ value }, { error }] = useField(name);
  return (
    <TextField
      submits
      name={name}
      label={`Points for question ${number}`}
      placeholder={`0 to ${question.points}`}
      inputMode="decimal"
      value={String(value ?? stored ?? '')}
      error={error}
    />
  );
}

function Versions({ activity, submission, accepting, typed }) {
  const { versions } = submission;
  const [shownId, setShownId] = useState(null);
  const version =
    versions.find(({ id }) => id === shownId) ??
    versions.find(({ counts }) => counts) ??
    versions[0];
  const { answers, counts } = version;
  const marks = counts ? submission.marks : {};
  const toMark = counts ? questionsToMark(activity.questions, answers) : [];
  return (
    <>
      <Row>
        <Badge {...submissionBadge(activity, submission)} />
      </Row>
      {versions.length > 1 && (
        <ChipChoice
          label="Version"
          options={versions.map((each, index) => ({
            value: each.id,
            label: `Version ${index + 1}${each.counts ? ' (counts)' : ''}`,
          }))}
          value={version.id}
          onChange={setShownId}
        />
      )}
      <VersionNotice submission={submission} version={version} accepting={accepting} />
      {activity.questions.map((question, index) => (
        <QuestionBlock
          key={question.id}
          showsKey
          question={question}
          number={index + 1}
          answer={answers[question.id]}
          earned={pointsEarned(question, { answers, marks })}
        >
          {toMark.includes(question) && (
            <PointsField question={question} number={index + 1} stored={marks[question.id]} />
          )}
        </QuestionBlock>
      ))}
      {toMark.length > 0 && <SubmitButton label="Save points" disabled={!typed} />}
    </>
  );
}

/** One student's answers, with points for the written ones. Closing it saves what was typed. */
export function ReviewSheet({ activity, row, onClose }) {
  const { query, savePoints, accepting } = useReview(row);
  async function save(values) {
    await savePoints(values);
    onClose();
  }
  return (
    // Typed points are for one revision of the answers, so a newer one starts the form afresh.
    <Form
      enableReinitialize
      schema={marksSchema(activity.questions)}
      initialValues={{ marks: {}, revision: query.data?.revision }}
      onSubmit={save}
    >
      {({ dirty, submitCount, submitForm }) => (
        <Sheet title={row.name} onClose={dirty && submitCount === 0 ? submitForm : onClose}>
          <Fetched query={query}>
            {(submission) => (
              <Versions
                activity={activity}
                submission={submission}
                accepting={accepting}
                typed={dirty}
              />
            )}
          </Fetched>
        </Sheet>
      )}
    </Form>
  );
}
