import { endpoints } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { api, setProfile, useForm, useProfile } from '@/core';
import { FormScreen, nameInput } from '@/features/auth';
import { goBack, TextField } from '@/ui';

export function NameScreen(): ReactElement {
  const form = useForm({
    schema: endpoints.updateMe.body,
    initial: { display_name: useProfile().display_name },
    onSubmit: (body) => api.updateMe({ body }).then(setProfile).then(goBack),
  });
  return (
    <FormScreen title="Your name" submitLabel="Save" form={form}>
      <TextField
        {...nameInput}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.field('display_name')}
      />
    </FormScreen>
  );
}
