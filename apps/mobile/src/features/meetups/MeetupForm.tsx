import { endpoints, type Body, type Meetup } from '@hand-me-down/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useIsOnline } from '@/core';
import { ContactWarning } from '@/features/safety';
import { Button, confirm, Header, Notice, OfflineNotice, Screen, TextField } from '@/ui';
import { rememberMeetup } from './queries';
import { keepUnfinished, unfinishedPlan, type Plan } from './unfinished';
import { WhenAndWhere } from './WhenAndWhere';

interface Props {
  title: string;
  submitLabel: string;
  /** Names the place where this form's unsent typing is kept. */
  slot: string;
  start: Plan;
  save: (plan: Body<'hostMeetup'>) => Promise<Meetup>;
  onSaved: (meetup: Meetup) => void;
}

function Fields(props: Props & { onStartAgain: () => void }): ReactElement {
  const { title, submitLabel, slot, start, save, onSaved, onStartAgain } = props;
  const online = useIsOnline();
  const [resumed] = useState(() => unfinishedPlan(slot));
  const [initial] = useState(resumed ?? start);
  const form = useForm({
    schema: endpoints.hostMeetup.body,
    initial,
    async onSubmit(plan) {
      const meetup = await save(plan);
      keepUnfinished(slot, undefined);
      rememberMeetup(meetup);
      onSaved(meetup);
    },
  });
  const { values } = form;
  useEffect(() => {
    if (values !== initial) keepUnfinished(slot, values);
  }, [slot, values, initial]);

  const footer = (
    <>
      {!online && <OfflineNotice detail="what you type is kept until you’re back" />}
      {online && form.failure && <Notice tone="error" message={form.failure} />}
      <Button label={submitLabel} busy={form.submitting} disabled={!online} onPress={form.submit} />
    </>
  );
  return (
    <Screen scroll header={<Header title={title} leading="close" />} footer={footer}>
      {resumed && (
        <Notice
          tone="good"
          icon="create-outline"
          message="We kept what you typed"
          action={{ label: 'Start again', onPress: onStartAgain }}
        />
      )}
      <Notice
        icon="shield-checkmark-outline"
        message="Public places only, such as a library, park or café. Never anyone’s home."
      />
      <TextField label="Title" placeholder="Swap morning, play date…" {...form.field('title')} />
      <TextField
        label="Public venue"
        placeholder="The library, park or café’s name"
        autoCapitalize="words"
        {...form.field('venue')}
      />
      <WhenAndWhere form={form} />
      <TextField
        label="Details (optional)"
        placeholder="Who it suits, what to bring, how to spot you"
        multiline
        {...form.field('details')}
      />
      <ContactWarning text={`${values.title}\n${values.details}`} />
    </Screen>
  );
}

export function MeetupForm(props: Props): ReactElement {
  const [attempt, setAttempt] = useState(0);

  async function startAgain(): Promise<void> {
    const confirmed = await confirm({
      title: 'Start again?',
      message: 'What you typed will be lost.',
      confirmLabel: 'Discard it',
      destructive: true,
    });
    if (!confirmed) return;
    keepUnfinished(props.slot, undefined);
    setAttempt(attempt + 1);
  }

  return <Fields key={attempt} {...props} onStartAgain={() => void startAgain()} />;
}
