import { endpoints, limits } from '@hand-me-down/contract';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { api, startSession, useForm } from '@/core';
import { Button, TextField, type TextFieldRef } from '@/ui';
import { EmailForm, emailInput, explainSignInFailure } from './EmailForm';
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
    <EmailForm title="Create your account" submitLabel="Create account" form={form}>
      <TextField
        label="Display name"
        hint="Other parents will see this. A first name is enough."
        autoComplete="given-name"
        autoCapitalize="words"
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
        hint={`At least ${limits.passwordMin} characters.`}
        password
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <Button label="Already have an account? Sign in" variant="plain" onPress={signInInstead} />
    </EmailForm>
  );
}
