import { characterCount, endpoints, limits, type Thanks } from '@hand-me-down/contract';
import { useState, type ReactElement } from 'react';
import { api, useForm } from '@/core';
import { ContactWarning } from '@/features/safety';
import { Button, Card, Illustration, ListRow, Notice, Sheet, Text, TextField, toast } from '@/ui';
import { refreshThanks } from './refresh';
import { ThanksNote } from './ThanksNote';

interface Props {
  requestId: string;
  giverName: string;
  canThank: boolean;
  thanks: Thanks | null;
}

/** Invites the recipient to say thanks, and afterwards shows both parents what was said. */
export function ThanksPrompt({ canThank, thanks, ...giver }: Props): ReactElement | null {
  if (thanks) return <ThanksNote thanks={thanks} />;
  return canThank ? <Invitation {...giver} /> : null;
}

function Invitation({ requestId, giverName }: Omit<Props, 'canThank' | 'thanks'>): ReactElement {
  const [writing, setWriting] = useState(false);
  const form = useForm({
    schema: endpoints.leaveThanks.body,
    initial: { text: '' },
    async onSubmit(body) {
      await api.leaveThanks({ params: { id: requestId }, body });
      setWriting(false);
      toast(`Your thanks are on ${giverName}’s card`, { icon: 'heart' });
      refreshThanks();
    },
  });
  const footer = (
    <>
      {form.failure && <Notice tone="error" message={form.failure} />}
      <Button label="Send thanks" busy={form.submitting} onPress={form.submit} />
    </>
  );
  return (
    <>
      <Card list>
        <ListRow
          title="Say thanks"
          subtitle={`A few words for ${giverName}’s card`}
          leading={<Illustration name="heart" size={44} />}
          onPress={() => setWriting(true)}
        />
      </Card>
      <Sheet
        visible={writing}
        title={`Thank ${giverName}`}
        onClose={() => setWriting(false)}
        footer={footer}
      >
        <Text colour="muted">
          Other parents will see this on {giverName}’s card, without your name or the item.
        </Text>
        <TextField
          label="Your thank-you"
          placeholder="So kind, and an easy pickup"
          hint={`${characterCount(form.values.text.trim())} of ${limits.thanks} characters`}
          multiline
          {...form.field('text')}
        />
        <ContactWarning text={form.values.text} />
      </Sheet>
    </>
  );
}
