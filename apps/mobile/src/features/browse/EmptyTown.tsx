import type { SearchFilters } from '@hand-me-down/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertButton } from '@/features/alerts';
import { shareLink } from '@/features/sharing';
import { Button, space, Text } from '@/ui';

const INVITATION = 'Join me on Hand-Me-Down, where parents pass on children’s things for free';

/** What a parent can do where nothing at all is listed. */
export function EmptyTown({ search }: { search: SearchFilters }): ReactElement {
  return (
    <View style={styles.offers}>
      <Text role="heading" variant="strong" centred>
        Or get things started here
      </Text>
      <Button
        label="Give the first thing"
        icon="gift-outline"
        onPress={() => router.push('/give')}
      />
      <AlertButton search={search} label="Tell me when something appears" />
      <Button
        label="Invite other parents"
        icon="people-outline"
        variant="secondary"
        onPress={() => void shareLink({ text: INVITATION, path: '/' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offers: { width: '100%', maxWidth: 400, alignSelf: 'center', gap: space.sm },
});
