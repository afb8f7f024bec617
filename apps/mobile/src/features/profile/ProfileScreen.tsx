import { districtLabel } from '@hand-me-down/contract';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { avatarUrl, useIsOnline, useProfile } from '@/core';
import { confirmSignOut } from '@/features/auth';
import { MyItems } from '@/features/items';
import { UnconfirmedEmail } from '@/features/settings';
import {
  Avatar,
  Card,
  Header,
  Icon,
  IconButton,
  ListRow,
  Notice,
  OfflineNotice,
  Screen,
  space,
  Text,
  Touchable,
  useLargeText,
} from '@/ui';
import { Impact } from './Impact';
import { Shortcuts } from './Shortcuts';

const openSettings = (): void => router.push('/settings');
const openHelp = (): void => router.push('/settings/help');

export function ProfileScreen(): ReactElement {
  const settings = <IconButton icon="settings-outline" label="Settings" onPress={openSettings} />;
  return (
    <Screen header={<Header title="Profile" leading="none" trailing={settings} />}>
      <MyItems header={<AboutMe />} footer={<Settings />} />
    </Screen>
  );
}

function AboutMe(): ReactElement {
  const profile = useProfile();
  const online = useIsOnline();
  const largeText = useLargeText();
  return (
    <View style={styles.about}>
      {!online && <OfflineNotice detail="changes need a connection" />}
      {profile.suspended && (
        <Notice
          tone="error"
          icon="lock-closed"
          message="Account restricted – contact support"
          action={{ label: 'Contact', onPress: openHelp }}
        />
      )}
      {online && <UnconfirmedEmail />}
      <Touchable onPress={() => router.push(`/parent/${profile.id}`)}>
        <Card style={!largeText && styles.card}>
          <Avatar name={profile.display_name} uri={avatarUrl(profile)} size={64} />
          <View style={!largeText && styles.words}>
            <Text variant="heading">{profile.display_name}</Text>
            <Text variant="small" colour="muted">
              {profile.district_code && `${districtLabel(profile.district_code)}\n`}
              Joined {format(profile.created_at, 'MMMM yyyy')}
            </Text>
            <Text variant="label" colour="primary">
              See your card
            </Text>
          </View>
          {!largeText && <Icon name="chevron-forward" size={20} colour="muted" />}
        </Card>
      </Touchable>
      <Impact />
      <Shortcuts />
    </View>
  );
}

function Settings(): ReactElement {
  return (
    <Card list style={styles.settings}>
      <ListRow title="Edit profile" icon="person-outline" onPress={openSettings} />
      <ListRow title="Feedback and help" icon="help-circle-outline" onPress={openHelp} />
      <ListRow
        title="Sign out"
        icon="log-out-outline"
        trailing={null}
        onPress={() => void confirmSignOut()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  about: { gap: space.md, paddingBottom: space.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: space.lg },
  settings: { marginTop: space.lg },
  words: { flex: 1 },
});
