import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, avatarUrl, setProfile, useProfile } from '@/core';
import { choosePhotos } from '@/features/photos';
import { Avatar, Button, confirm, space } from '@/ui';
import { useAction } from './use-action';

async function changePhoto(): Promise<void> {
  const [picture] = await choosePhotos(1);
  if (picture) await setProfile(await api.setAvatar({ picture }));
}

async function removePhoto(): Promise<void> {
  const confirmed = await confirm({
    title: 'Remove your photo?',
    message: 'Other parents will see your initial instead.',
    confirmLabel: 'Remove',
    destructive: true,
  });
  if (confirmed) await setProfile(await api.removeAvatar());
}

export function ProfilePhoto(): ReactElement {
  const profile = useProfile();
  const change = useAction(changePhoto);
  const remove = useAction(removePhoto);
  return (
    <View style={styles.photo}>
      <Avatar name={profile.display_name} uri={avatarUrl(profile)} size={88} />
      <View style={styles.actions}>
        <Button
          label={profile.avatar_path ? 'Change photo' : 'Add a photo'}
          icon="camera-outline"
          variant="soft"
          compact
          busy={change.isPending}
          onPress={() => change.mutate()}
        />
        {profile.avatar_path && (
          <Button label="Remove photo" variant="plain" compact onPress={() => remove.mutate()} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { alignItems: 'center', gap: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});
