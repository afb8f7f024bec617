import { endpoints } from '@hand-me-down/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { api, setProfile, useForm, useProfile } from '@/core';
import { FormScreen } from '@/features/auth';
import { Button, goBack, Text, TextField, toast } from '@/ui';
import { useAction } from './use-action';

export function ConfirmEmailScreen(): ReactElement {
  const { email } = useProfile();
  const form = useForm({
    schema: endpoints.confirmEmail.body,
    initial: { code: '' },
    async onSubmit(body) {
      await setProfile(await api.confirmEmail({ body }));
      toast('Your email is confirmed');
      goBack();
    },
  });
  const resend = useAction(async () => {
    await api.resendConfirmation();
    toast('A new code is on its way');
  });
  return (
    <FormScreen title="Confirm your email" submitLabel="Confirm" form={form}>
      <Text>
        We sent a six-digit code to <Text variant="strong">{email}</Text>. If you can’t see it, look
        in your junk folder.
      </Text>
      <TextField
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
      <Button
        label="Send a new code"
        variant="soft"
        busy={resend.isPending}
        onPress={() => resend.mutate()}
      />
      <Button
        label="Wrong address? Correct it"
        variant="plain"
        onPress={() => router.push('/settings/email')}
      />
    </FormScreen>
  );
}
