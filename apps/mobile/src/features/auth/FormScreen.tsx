import { limits, Unreachable } from '@hand-me-down/contract';
import type { ReactElement, ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { failureMessage, type Form } from '@/core';
import { Button, Header, Notice, Screen } from '@/ui';

export const emailInput = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies TextInputProps;

export const nameInput = {
  label: 'Display name',
  hint: 'Other parents will see this. A first name is enough.',
  autoComplete: 'given-name',
  autoCapitalize: 'words',
} as const;

export const newPasswordInput = {
  hint: `At least ${limits.passwordMin} characters.`,
  password: true,
  autoComplete: 'new-password',
  returnKeyType: 'go',
} as const;

export function explainSignInFailure(failure: unknown): string {
  return failure instanceof Unreachable ? "Can't reach sign-in, retry" : failureMessage(failure);
}

interface Props {
  title: string;
  submitLabel: string;
  form: Pick<Form<object>, 'failure' | 'submitting' | 'submit'>;
  children: ReactNode;
}

/** The frame that the account's forms share. */
export function FormScreen({ title, submitLabel, form, children }: Props): ReactElement {
  const footer = (
    <>
      {form.failure && <Notice tone="error" message={form.failure} />}
      <Button label={submitLabel} busy={form.submitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen scroll header={<Header title={title} />} footer={footer}>
      {children}
    </Screen>
  );
}
