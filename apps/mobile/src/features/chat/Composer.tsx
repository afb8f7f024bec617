import { endpoints, validate } from '@hand-me-down/contract';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { createUserStore } from '@/core';
import { choosePhotos } from '@/features/photos';
import { newId } from '@/platform/ids';
import { FieldNote, IconButton, makeStyles, space, typeScale, useColours, useZoomed } from '@/ui';
import { useChats } from './chat-session';
import { composerInput } from './composer-input';

/** What is typed but not yet sent, by conversation id. Only the composer listens to it. */
const useTyped = createUserStore<Partial<Record<string, string>>>('chat-typed', {});

const PHOTOS_AT_ONCE = 4;

export function Composer({ conversationId }: { conversationId: string }): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const zoomed = useZoomed();
  const { outbox } = useChats();
  const text = useTyped((typed) => typed[conversationId] ?? '');
  const [error, setError] = useState<string>();

  const typedNow = (): string => useTyped.getState()[conversationId] ?? '';

  function type(next: string): void {
    useTyped.setState({ [conversationId]: next || undefined });
    setError(undefined);
  }

  function send(): void {
    const typed = typedNow();
    if (!typed.trim()) return;
    const checked = validate(endpoints.sendMessage.body, { id: newId(), body: typed });
    if (!checked.ok) {
      setError(checked.message);
      return;
    }

    type('');
    const created_at = new Date().toISOString();
    outbox.add({ ...checked.value, conversation_id: conversationId, created_at }).catch(() => {
      type(typed + typedNow());
      setError('Couldn’t save your message. Free some space on this device and try again.');
    });
  }

  async function sendPhotos(): Promise<void> {
    try {
      for (const { bytes } of await choosePhotos(PHOTOS_AT_ONCE)) {
        const created_at = new Date().toISOString();
        await outbox.addPhoto({ id: newId(), conversation_id: conversationId, created_at }, bytes);
      }
    } catch {
      setError('Couldn’t save your photo. Free some space on this device and try again.');
    }
  }

  const platformProps = composerInput(send);
  return (
    <>
      <FieldNote error={error} />
      <View style={[styles.bar, zoomed && styles.tightBar]}>
        <IconButton
          icon="add-circle-outline"
          label="Add photo"
          colour="primary"
          onPress={() => void sendPhotos()}
        />
        <TextInput
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colours.muted}
          cursorColor={colours.primary}
          multiline
          value={text}
          onChangeText={type}
          {...platformProps}
          style={[styles.input, zoomed && styles.tightInput, platformProps.style]}
        />
        <IconButton
          icon="send"
          label="Send"
          colour="primary"
          disabled={!text.trim()}
          onPress={send}
        />
      </View>
    </>
  );
}

const useStyles = makeStyles((colours) => ({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs, marginHorizontal: -space.sm },
  tightBar: { gap: 0, marginHorizontal: -space.lg },
  tightInput: { maxHeight: 92, paddingHorizontal: space.md },
  input: {
    ...typeScale.body,
    flex: 1,
    minWidth: 0,
    minHeight: 45,
    maxHeight: 138,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: 23,
    borderWidth: 1,
    borderColor: colours.fieldBorder,
    outlineColor: colours.primary,
    color: colours.text,
  },
}));
