import { districtLabel } from '@hand-me-down/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useIsOnline, useProfile } from '@/core';
import { confirmSignOut } from '@/features/auth';
import { DistrictSheet } from '@/features/location';
import { Card, Header, ListRow, OfflineNotice, Screen, Spinner } from '@/ui';
import { changeDistrict } from './change-district';
import { ExportRow } from './ExportRow';
import { confirmDeleteAccount, confirmSignOutEverywhere } from './leave-account';
import { ProfilePhoto } from './ProfilePhoto';
import { Section } from './Section';
import { useAction } from './use-action';

const open = (path: string) => (): void => router.push(path);

export function SettingsScreen(): ReactElement {
  const online = useIsOnline();
  return (
    <Screen scroll header={<Header title="Settings" />}>
      {!online && <OfflineNotice detail="changes need a connection" />}
      <ProfilePhoto />
      <PublicDetails />
      <SignInDetails />
      <Section title="Safety and privacy">
        <Card list>
          <ListRow title="Blocked parents" icon="ban-outline" onPress={open('/settings/blocked')} />
          <ExportRow />
        </Card>
      </Section>
      <Card list>
        <ListRow
          title="Notifications"
          icon="notifications-outline"
          onPress={open('/settings/notifications')}
        />
        <ListRow
          title="Feedback and help"
          icon="help-circle-outline"
          onPress={open('/settings/help')}
        />
        <ListRow
          title="About"
          icon="information-circle-outline"
          onPress={open('/settings/about')}
        />
      </Card>
      <WaysOut />
    </Screen>
  );
}

function PublicDetails(): ReactElement {
  const { display_name, district_code } = useProfile();
  const [choosing, setChoosing] = useState(false);
  const move = useAction(changeDistrict);
  return (
    <Section title="What other parents see">
      <Card list>
        <ListRow
          title="Name"
          subtitle={display_name}
          icon="person-outline"
          onPress={open('/settings/name')}
        />
        <ListRow
          title="District"
          subtitle={district_code ? districtLabel(district_code) : undefined}
          icon="location-outline"
          trailing={move.isPending ? <Spinner /> : undefined}
          onPress={() => setChoosing(true)}
        />
      </Card>
      <DistrictSheet
        visible={choosing}
        title="Your district"
        onClose={() => setChoosing(false)}
        onPick={move.mutate}
      />
    </Section>
  );
}

function SignInDetails(): ReactElement {
  const { email, email_confirmed, has_password } = useProfile();
  return (
    <Section title="Signing in">
      <Card list>
        <ListRow
          title={email ? 'Email' : 'Add an email'}
          subtitle={
            email
              ? `${email}${email_confirmed ? '' : ' (not confirmed)'}`
              : 'You sign in with Facebook'
          }
          icon="mail-outline"
          onPress={open('/settings/email')}
        />
        {has_password && (
          <ListRow
            title="Change password"
            icon="key-outline"
            onPress={open('/settings/password')}
          />
        )}
        {!has_password && email_confirmed && (
          <ListRow title="Add a password" icon="key-outline" onPress={open('/forgot-password')} />
        )}
      </Card>
    </Section>
  );
}

function WaysOut(): ReactElement {
  const signOutEverywhere = useAction(confirmSignOutEverywhere);
  const deleteAccount = useAction(confirmDeleteAccount);
  return (
    <Card list>
      <ListRow
        title="Sign out"
        icon="log-out-outline"
        trailing={null}
        onPress={() => void confirmSignOut()}
      />
      <ListRow
        title="Sign out everywhere"
        icon="phone-portrait-outline"
        trailing={signOutEverywhere.isPending && <Spinner />}
        onPress={signOutEverywhere.mutate}
      />
      <ListRow
        title="Delete account"
        icon="trash-outline"
        destructive
        trailing={deleteAccount.isPending && <Spinner />}
        onPress={deleteAccount.mutate}
      />
    </Card>
  );
}
