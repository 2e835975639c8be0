import { useEffect, useEffectEvent, useRef } from 'react';

import { ActivityHeading } from '@/components/activities/ActivityHeading';
import { QuestionBlock } from '@/components/activities/QuestionBlock';
import { RunnerBar } from '@/components/activities/RunnerBar';
import { RunnerNotice } from '@/components/activities/RunnerNotice';
import { Scroller } from '@/components/activities/Scroller';
import { Button } from '@/components/Button';
import { Fetched } from '@/components/Fetched';
import { useRunner, useWork } from '@/hooks/useRunner';
import { pointsEarned } from '#rules/scoring.js';

function Attempt({ sheet, onSubmitted, footer }) {
  const { activity, answers } = sheet;
  const runner = useRunner(sheet);
  const { phase } = runner;
  const answering = phase === 'open' || phase === 'late';
  const graded = phase === 'submitted' && activity.submission.state === 'graded';

  const lastPhase = useRef(phase);
  const finish = useEffectEvent(() => onSubmitted?.());
  useEffect(() => {
    if (lastPhase.current === 'queued' && phase === 'submitted') finish();
    lastPhase.current = phase;
  }, [phase]);

  return (
    <>
      {answering && <RunnerBar sheet={sheet} runner={runner} />}
      {/* The key starts it at the top again, where the notice says what became of the answers. */}
      <Scroller key={answering}>
        <ActivityHeading activity={activity} />
        <RunnerNotice sheet={sheet} runner={runner} />
        {phase === 'unstarted' && (
          <Button label="Start" icon="play" busy={runner.starting} onPress={runner.start} />
        )}
        {activity.questions?.map((question, index) => (
          <QuestionBlock
            key={question.id}
            question={question}
            number={index + 1}
            answer={answers[question.id]}
            onAnswer={answering ? runner.answer : undefined}
            showsKey={graded}
            earned={
              graded && question.correct ? pointsEarned(question, activity.submission) : undefined
            }
          />
        ))}
        {answering && <Button label="Submit" icon="send" onPress={runner.submit} />}
        {footer}
      </Scroller>
    </>
  );
}

function StaffPreview({ activity }) {
  return (
    <Scroller>
      <ActivityHeading activity={activity} />
      {activity.questions?.map((question, index) => (
        <QuestionBlock key={question.id} showsKey question={question} number={index + 1} />
      ))}
    </Scroller>
  );
}

/** Fills a class panel or a card with a student's attempt. Staff get the questions and their key. */
export function Runner({ activityId, ...props }) {
  const { query, sheet } = useWork(activityId);
  if (sheet) return <Attempt key={activityId} sheet={sheet} {...props} />;
  return <Fetched query={query}>{(activity) => <StaffPreview activity={activity} />}</Fetched>;
}
