import { memo } from 'react';

import { FileAnswer } from '@/components/activities/FileAnswer';
import { OptionRow, roleFor } from '@/components/activities/OptionRow';
import { Badge } from '@/components/Badge';
import { Divider } from '@/components/Card';
import { Input } from '@/components/Input';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { pointsText, scoreText } from '@/utils/activities';
import { toggled } from '@/utils/lists';
import { ACTIVITY_LIMITS, isChoice } from '#rules/activities.js';

const { answerLength } = ACTIVITY_LIMITS;

function Verdict({ correct, picked }) {
  if (correct) return <Badge label="Correct" icon="checkmark" tone="success" />;
  return picked && <Badge label="Wrong" icon="close" tone="danger" />;
}

function Choices({ question, answer, onChange, showsKey }) {
  const role = roleFor(question.kind);
  const picks = [answer ?? []].flat();
  const pick = (index) => onChange(role === 'radio' ? index : toggled(picks, index));
  return (
    <Stack
      gap="small"
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={question.prompt}
    >
      {question.options.map((option, index) => (
        <OptionRow
          key={index}
          role={role}
          label={option}
          selected={picks.includes(index)}
          onPress={onChange && (() => pick(index))}
        >
          {showsKey && question.correct?.length > 0 && (
            <Verdict correct={question.correct.includes(index)} picked={picks.includes(index)} />
          )}
        </OptionRow>
      ))}
    </Stack>
  );
}

function TextAnswer({ number, answer, onChange }) {
  if (!onChange) return <Text selectable>{answer}</Text>;
  const typed = answer ?? '';
  return (
    <Input
      multiline
      hideLabel
      label={`Answer to question ${number}`}
      placeholder="Your answer"
      maxLength={answerLength}
      hint={
        typed.length > 0.9 * answerLength && `${typed.length} of at most ${answerLength} characters`
      }
      value={typed}
      onChangeText={onChange}
    />
  );
}

const ANSWERS = { single: Choices, multi: Choices, text: TextAnswer, file: FileAnswer };
const BLANKS = { text: 'No text', file: 'No file' };

/** A question with its answer, read-only without `onAnswer`. `earned` is its points, if known. */
export const QuestionBlock = memo(function QuestionBlock({ onAnswer, earned, children, ...props }) {
  const { question, number, answer } = props;
  const Answer = ANSWERS[question.kind];
  const facts = [
    `Question ${number}`,
    question.points > 0 &&
      (earned === undefined ? pointsText(question.points) : scoreText(earned, question.points)),
    question.kind === 'multi' && 'Choose all that apply',
  ];
  return (
    <Stack role="group" aria-label={`Question ${number}`} gap="small">
      <Divider />
      <Text variant="caption" color="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <Text variant="strong">{question.prompt}</Text>
      {onAnswer || answer || isChoice(question) ? (
        <Answer {...props} onChange={onAnswer && ((value) => onAnswer(question.id, value))} />
      ) : (
        <Text color="muted">{BLANKS[question.kind]}</Text>
      )}
      {children}
    </Stack>
  );
});
