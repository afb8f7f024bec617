import { endpoints } from '@hand-me-down/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { api, useForm, useSession } from '@/core';
import { FormScreen, emailInput, typedEmail } from '@/features/auth';
import { Button, Text, TextField } from '@/ui';

export function ForgotPasswordScreen(): ReactElement {
  const ownEmail = useSession(({ session, profile }) => session && profile?.email);
  const enterCode = (): void => router.push('/reset-password');
  const form = useForm({
    schema: endpoints.forgotPassword.body,
    initial: { email: ownEmail ?? typedEmail.getState() },
    onSubmit: (body) => api.forgotPassword({ body }).then(enterCode),
  });
  return (
    <FormScreen title="Set a new password" submitLabel="Email me a code" form={form}>
      <Text colour="muted">We’ll email you a code that lets you choose a new password.</Text>
      <TextField
        label="Email"
        {...emailInput}
        returnKeyType="send"
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
      <Button label="I already have a code" variant="plain" onPress={enterCode} />
    </FormScreen>
  );
}
