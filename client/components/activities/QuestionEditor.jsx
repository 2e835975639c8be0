import { useField } from 'formik';

import { OptionsEditor } from '@/components/activities/OptionsEditor';
import { Card } from '@/components/Card';
import { ChipChoice } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { FieldError, TextField } from '@/components/Input';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { askToConfirm } from '@/services/feedback';
import { choicesOf } from '@/utils/activities';
import { isChoice, QUESTION_KINDS } from '#rules/activities.js';

const KINDS = choicesOf(QUESTION_KINDS);

/** Typed options stay through a change of kind, in case it is changed back. */
const asKind = ({ options, correct }, kind) => ({
  kind,
  options: options.length > 0 ? options : ['', ''],
  correct: kind === 'single' && correct.length > 1 ? [] : correct,
});

/** A question that is not being edited, as one line. */
export function FoldedQuestion({ index, onOpen }) {
  const [{ value: question }, { touched, error }] = useField(`questions[${index}]`);
  return (
    <Card onPress={onOpen} aria-expanded={false}>
      <Row>
        <Stack grow gap="tight">
          <Text variant="caption" color="muted">
            Question {index + 1} · {QUESTION_KINDS[question.kind]}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {question.prompt || 'No text yet'}
          </Text>
          {touched && error && <FieldError message="Something here needs correcting." />}
        </Stack>
        <Icon name="chevron-down" color="muted" />
      </Row>
    </Card>
  );
}

export function QuestionEditor({ index, isLast, scored, autoFocus, onMove, onRemove }) {
  const name = `questions[${index}]`;
  const [{ value: question }, { error }, { setValue }] = useField(name);
  const change = (changes) => setValue({ ...question, ...changes });

  async function remove() {
    const typed = question.prompt || question.options.some(Boolean);
    const confirmation = {
      title: `Remove question ${index + 1}?`,
      message: 'Its text and options go with it.',
      confirmLabel: 'Remove',
      danger: true,
    };
    if (!typed || (await askToConfirm(confirmation))) onRemove();
  }

  return (
    <Card role="group" aria-label={`Question ${index + 1}`}>
      <Row gap="tight">
        <Stack grow>
          <Text variant="cardTitle" color="berry">
            Question {index + 1}
          </Text>
        </Stack>
        <IconButton
          label="Move up"
          icon="arrow-up"
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          label="Move down"
          icon="arrow-down"
          disabled={isLast}
          onPress={() => onMove(index + 1)}
        />
        <IconButton label="Remove question" icon="trash-outline" color="danger" onPress={remove} />
      </Row>
      <ChipChoice
        label="Kind of question"
        options={KINDS}
        value={question.kind}
        onChange={(kind) => change(asKind(question, kind))}
      />
      <TextField multiline autoFocus={autoFocus} name={`${name}.prompt`} label="Question text" />
      {/* A field with an error stays in view even where it no longer applies, to be corrected. */}
      {(isChoice(question) || error?.options) && (
        <OptionsEditor name={name} question={question} scored={scored} onChange={change} />
      )}
      {(scored || error?.points) && (
        <TextField
          name={`${name}.points`}
          label="Points"
          inputMode="decimal"
          hint={question.kind === 'multi' && 'Each wrong pick cancels a correct one.'}
        />
      )}
    </Card>
  );
}
