import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, Notice } from '@/ui';
import { beginFacebookSignIn, useFacebookNote } from './facebook-sign-in';

export function FacebookButton(): ReactElement {
  const note = useFacebookNote();
  const begin = useMutation({ mutationFn: beginFacebookSignIn });
  return (
    <>
      {note && <Notice message={note} />}
      <Button
        label="Continue with Facebook"
        icon="logo-facebook"
        variant="secondary"
        busy={begin.isPending}
        onPress={() => begin.mutate()}
      />
    </>
  );
}
