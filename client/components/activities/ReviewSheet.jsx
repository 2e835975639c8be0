import { useField } from 'formik';
import { useState } from 'react';

import { QuestionBlock } from '@/components/activities/QuestionBlock';
import { VersionNotice } from '@/components/activities/VersionNotice';
import { Badge } from '@/components/Badge';
import { ChipChoice } from '@/components/Chip';
import { Fetched } from '@/components/Fetched';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/Input';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/components/Stack';
import { useReview } from '@/hooks/useGrading';
import { submissionBadge } from '@/utils/activities';
import { marksSchema } from '#rules/activities.js';
import { isMarkedByStaff, pointsEarned, questionsToMark } from '#rules/scoring.js';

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

function Versions({ activity, submission, accepting }) {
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
    </>
  );
}

/** One student's answers, with points for the written ones. */
export function ReviewSheet({ activity, row, onClose }) {
  const { query, savePoints, accepting } = useReview(row);
  const sheet = {
    title: row.name,
    onClose,
    children: (
      <Fetched query={query}>
        {(submission) => (
          <Versions activity={activity} submission={submission} accepting={accepting} />
        )}
      </Fetched>
    ),
  };
  if (!activity.questions.some(isMarkedByStaff)) return <Sheet {...sheet} />;
  return (
    // Typed points are for one revision of the answers, so a newer one starts the form afresh.
    <FormSheet
      enableReinitialize
      schema={marksSchema(activity.questions)}
      initialValues={{ marks: {}, revision: query.data?.revision }}
      submitLabel="Save points"
      onSubmit={savePoints}
      {...sheet}
    />
  );
}
