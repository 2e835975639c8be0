import { Platform, StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { Row } from '@/components/Stack';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { sendDraft } from '@/services/chat';
import { setDraft, useChat } from '@/stores/chat';
import { countOf } from '@/utils/wording';
import { LIMITS } from '#rules/limits.js';

// In Safari, only this code marks the Enter that picks a word in Japanese or Chinese typing.
const INPUT_METHOD_KEY = 229;

export function ChatComposer({ audience }) {
  const draft = useChat((state) => state.draft);
  const excess = draft.trim().length - LIMITS.chatLength;
  const sendable = draft.trim() !== '' && excess <= 0;
  const submit = () => sendable && sendDraft();

  // Browsers do not submit a box of several lines by themselves.
  function sendOnEnter(event) {
    const { key, keyCode, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === INPUT_METHOD_KEY) return;
    event.preventDefault();
    submit();
  }

  return (
    <Row style={styles.composer}>
      <Input
        grow
        hideLabel
        multiline
        scrollEnabled
        label="Message"
        placeholder={`Message ${audience}`}
        enterKeyHint="send"
        submitBehavior="submit"
        value={draft}
        error={excess > 0 && `That is ${countOf(excess, 'character')} too long for one message.`}
        onChangeText={setDraft}
        onKeyPress={sendOnEnter}
        onSubmitEditing={submit}
        style={styles.box}
      />
      <IconButton
        label="Send"
        icon="arrow-up"
        color="onFill"
        fill="brandFill"
        disabled={!sendable}
        onPress={submit}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  composer: {
    alignItems: 'flex-end',
    paddingVertical: SPACE.small,
    paddingHorizontal: SPACE.medium,
  },
  box: {
    minHeight: TARGET,
    maxHeight: 110,
    paddingVertical: 11,
    paddingHorizontal: SPACE.large,
    borderRadius: RADIUS.sheet,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
