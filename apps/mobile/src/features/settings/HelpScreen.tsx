import { endpoints } from '@hand-me-down/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, createUserStore, useForm } from '@/core';
import { FormScreen } from '@/features/auth';
import { newId } from '@/platform/ids';
import { Card, goBack, Icon, space, Text, TextField, toast, Touchable } from '@/ui';
import { answers } from './answers';
import { Section } from './Section';

/** Leaving the screen, or the app, keeps what was typed. */
const useUnsent = createUserStore('feedback', { text: '' });

export function HelpScreen(): ReactElement {
  const form = useForm({
    schema: endpoints.sendFeedback.body,
    initial: { id: newId(), text: useUnsent.getState().text },
    async onSubmit(body) {
      await api.sendFeedback({ body });
      useUnsent.setState({ text: '' });
      toast('Thank you. Your message has been sent.');
      goBack();
    },
  });
  const field = form.field('text');

  function type(text: string): void {
    field.onChangeText(text);
    // The same words sent again are a retry, but new words are a new message.
    form.field('id').onChangeText(newId());
    useUnsent.setState({ text });
  }

  return (
    <FormScreen title="Feedback and help" submitLabel="Send message" form={form}>
      <TextField
        label="Your message"
        placeholder="Ask a question, or tell us what could be better"
        multiline
        {...field}
        onChangeText={type}
      />
      <Section title="Quick answers">
        <Card list>
          {answers.map((entry) => (
            <Answer key={entry.question} {...entry} />
          ))}
        </Card>
      </Section>
    </FormScreen>
  );
}

function Answer({ question, answer }: (typeof answers)[number]): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.question}>
        <Text variant="strong" style={styles.words}>
          {question}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={20} colour="muted" />
      </Touchable>
      {open && (
        <Text colour="muted" style={styles.answer}>
          {answer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  words: { flex: 1 },
  answer: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
