import { endpoints } from '@hand-me-down/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { api, startSession, useForm } from '@/core';
import { Button, TextField } from '@/ui';
import { FormScreen, emailInput, explainSignInFailure } from './FormScreen';
import { typedEmail } from './typed-email';

export function SignInScreen(): ReactElement {
  const form = useForm({
    schema: endpoints.signIn.body,
    initial: { email: typedEmail.getState(), password: '' },
    onSubmit: (body) => api.signIn({ body }).then(startSession),
    explain: explainSignInFailure,
  });

  function signUpInstead(): void {
    typedEmail.setState(form.values.email);
    router.replace('/sign-up');
  }

  function resetPassword(): void {
    typedEmail.setState(form.values.email);
    router.push('/forgot-password');
  }

  return (
    <FormScreen title="Welcome back" submitLabel="Sign in" form={form}>
      <TextField
        label="Email"
        {...emailInput}
        onSubmitEditing={() => form.focus('password')}
        {...form.field('email')}
      />
      <TextField
        label="Password"
        password
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <Button label="Forgotten your password?" variant="plain" onPress={resetPassword} />
      <Button label="New here? Sign up" variant="plain" onPress={signUpInstead} />
    </FormScreen>
  );
}
