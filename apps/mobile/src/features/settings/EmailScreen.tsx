import { endpoints } from '@hand-me-down/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { api, setProfile, useForm, useProfile } from '@/core';
import { FormScreen, emailInput } from '@/features/auth';
import { goBack, TextField } from '@/ui';

export function EmailScreen(): ReactElement {
  const { email, has_password } = useProfile();
  const form = useForm({
    schema: endpoints.changeEmail.body,
    initial: { email: email ?? '', password: has_password ? '' : undefined },
    async onSubmit(body) {
      const profile = await api.changeEmail({ body });
      await setProfile(profile);
      if (profile.email_confirmed) goBack();
      else router.dismissTo('/settings/confirm-email');
    },
  });
  return (
    <FormScreen title={email ? 'Change your email' : 'Add an email'} submitLabel="Save" form={form}>
      <TextField
        label="Email"
        hint="We’ll send a code to confirm it. Other parents never see it."
        {...emailInput}
        returnKeyType={has_password ? 'next' : 'go'}
        onSubmitEditing={has_password ? () => form.focus('password') : form.submit}
        {...form.field('email')}
      />
      {has_password && (
        <TextField
          label="Your password"
          password
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={form.submit}
          {...form.field('password')}
        />
      )}
    </FormScreen>
  );
}
