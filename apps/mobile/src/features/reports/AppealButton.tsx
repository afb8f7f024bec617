import { endpoints, type ReportSubject } from '@hand-me-down/contract';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { api, useForm } from '@/core';
import { newId } from '@/platform/ids';
import { Button, Notice, Sheet, Text, TextField, toast } from '@/ui';

interface Props extends Pick<ComponentProps<typeof Button>, 'compact' | 'style'> {
  subject: ReportSubject;
  title: string;
}

/** The form outlives its sheet, so closing that loses no words and a retry is filed once. */
function Appeal({
  subject,
  title,
  id,
  onSent,
  ...button
}: Props & { id: string; onSent: () => void }): ReactElement {
  const [open, setOpen] = useState(false);
  const form = useForm({
    schema: endpoints.sendFeedback.body,
    initial: { id, text: '', appeal: subject },
    async onSubmit(body) {
      await api.sendFeedback({ body });
      toast('Appeal sent. A moderator will look again.');
      onSent();
    },
  });
  const footer = (
    <>
      {form.failure && <Notice tone="error" message={form.failure} />}
      <Button label="Send appeal" busy={form.submitting} onPress={form.submit} />
    </>
  );
  return (
    <>
      <Button
        {...button}
        label="Appeal"
        aria-label={`Appeal about ${title}`}
        variant={button.compact ? 'soft' : 'primary'}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title="Appeal" onClose={() => setOpen(false)} footer={footer}>
        <Text colour="muted">
          “{title}” was hidden because it may break our rules. If that is a mistake, a moderator can
          put it back.
        </Text>
        <TextField label="Why should it be shown?" multiline {...form.field('text')} />
      </Sheet>
    </>
  );
}

export function AppealButton(props: Props): ReactElement {
  const [id, setId] = useState(newId);
  return <Appeal key={id} {...props} id={id} onSent={() => setId(newId())} />;
}
