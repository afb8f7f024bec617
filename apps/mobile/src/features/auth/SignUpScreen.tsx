import { endpoints } from '@hand-me-down/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { api, startSession, useForm } from '@/core';
import { Button, TextField } from '@/ui';
import {
  FormScreen,
  emailInput,
  explainSignInFailure,
  nameInput,
  newPasswordInput,
} from './FormScreen';
import { typedEmail } from './typed-email';

export function SignUpScreen(): ReactElement {
  const form = useForm({
    schema: endpoints.signUp.body,
    initial: { display_name: '', email: typedEmail.getState(), password: '' },
    onSubmit: (body) => api.signUp({ body }).then(startSession),
    explain: explainSignInFailure,
  });

  function signInInstead(): void {
    typedEmail.setState(form.values.email);
    router.replace('/sign-in');
  }

  return (
    <FormScreen title="Create your account" submitLabel="Create account" form={form}>
      <TextField
        {...nameInput}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focus('email')}
        {...form.field('display_name')}
      />
      <TextField
        label="Email"
        {...emailInput}
        onSubmitEditing={() => form.focus('password')}
        {...form.field('email')}
      />
      <TextField
        label="Password"
        {...newPasswordInput}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <Button label="Already have an account? Sign in" variant="plain" onPress={signInInstead} />
    </FormScreen>
  );
}
