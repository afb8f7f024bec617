import { endpoints } from '@hand-me-down/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { api, holdingSession, startSession, useForm } from '@/core';
import { FormScreen, leaveForStart, newPasswordInput } from '@/features/auth';
import { Button, Text, TextField, toast } from '@/ui';

export function ResetPasswordScreen(): ReactElement {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const form = useForm({
    schema: endpoints.resetPassword.body,
    initial: { code, password: '' },
    async onSubmit(body) {
      await holdingSession(() => api.resetPassword({ body }).then(startSession));
      toast('Your password has been changed');
      leaveForStart();
    },
  });
  return (
    <FormScreen title="Choose a new password" submitLabel="Save and sign in" form={form}>
      <Text colour="muted">
        {!code && 'If that address has an account, a code is on its way. It works for an hour. '}
        You’ll be signed out everywhere else.
      </Text>
      <TextField
        label="Code from the email"
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focus('password')}
        {...form.field('code')}
      />
      <TextField
        label="New password"
        {...newPasswordInput}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <Button
        label="Ask for a new code"
        variant="plain"
        onPress={() => router.dismissTo('/forgot-password')}
      />
    </FormScreen>
  );
}
