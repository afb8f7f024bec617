import { endpoints } from '@hand-me-down/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { api, useForm } from '@/core';
import { FormScreen, newPasswordInput } from '@/features/auth';
import { Button, goBack, Text, TextField, toast } from '@/ui';

export function PasswordScreen(): ReactElement {
  const form = useForm({
    schema: endpoints.changePassword.body,
    initial: { current_password: '', new_password: '' },
    async onSubmit(body) {
      await api.changePassword({ body });
      toast('Your password has been changed');
      goBack();
    },
  });
  return (
    <FormScreen title="Change password" submitLabel="Save" form={form}>
      <Text colour="muted">You’ll stay signed in here, and be signed out everywhere else.</Text>
      <TextField
        label="Current password"
        password
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focus('new_password')}
        {...form.field('current_password')}
      />
      <TextField
        label="New password"
        {...newPasswordInput}
        onSubmitEditing={form.submit}
        {...form.field('new_password')}
      />
      <Button
        label="Forgotten your password?"
        variant="plain"
        onPress={() => router.push('/forgot-password')}
      />
    </FormScreen>
  );
}
