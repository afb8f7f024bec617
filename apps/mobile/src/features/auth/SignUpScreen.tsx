import { endpoints } from '@hand-me-down/contract';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { api, startSession, useForm } from '@/core';
import { Button, TextField, type TextFieldRef } from '@/ui';
import {
  FormScreen,
  emailInput,
  explainSignInFailure,
  nameInput,
  newPasswordInput,
} from './FormScreen';
import { typedEmail } from './typed-email';

export function SignUpScreen(): ReactElement {
  const email = useRef<TextFieldRef>(null);
  const password = useRef<TextFieldRef>(null);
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
        onSubmitEditing={() => email.current?.focus()}
        {...form.field('display_name')}
      />
      <TextField
        ref={email}
        label="Email"
        {...emailInput}
        onSubmitEditing={() => password.current?.focus()}
        {...form.field('email')}
      />
      <TextField
        ref={password}
        label="Password"
        {...newPasswordInput}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <Button label="Already have an account? Sign in" variant="plain" onPress={signInInstead} />
    </FormScreen>
  );
}
