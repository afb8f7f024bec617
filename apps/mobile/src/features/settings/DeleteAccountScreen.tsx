import type { ReactElement } from 'react';
import { avatarUrl, useProfile } from '@/core';
import { Avatar, Button, Card, Header, ListRow, Screen, Text } from '@/ui';
import { ExportRow } from './ExportRow';
import { confirmDeleteAccount } from './leave-account';
import { useAction } from './use-action';

/** Where the web page for deleting an account leads, so it first says whose account this is. */
export function DeleteAccountScreen(): ReactElement {
  const profile = useProfile();
  const { mutate, isPending } = useAction(confirmDeleteAccount);
  return (
    <Screen
      scroll
      header={<Header title="Delete account" />}
      footer={<Button label="Delete account" variant="danger" busy={isPending} onPress={mutate} />}
    >
      <Card list>
        <ListRow
          title={profile.display_name}
          subtitle={profile.email ?? 'Signed in with Facebook'}
          leading={<Avatar name={profile.display_name} uri={avatarUrl(profile)} />}
        />
      </Card>
      <Text>
        Deleting this account can’t be undone. If you’d like a copy of your things, export it first.
      </Text>
      <Card list>
        <ExportRow />
      </Card>
    </Screen>
  );
}
