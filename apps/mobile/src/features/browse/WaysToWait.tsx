import type { SearchFilters } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertButton } from '@/features/alerts';
import { startAsking } from '@/features/wanted';
import { Button, space, Text } from '@/ui';

/** Under a search that found nothing. */
export function WaysToWait({ search }: { search: SearchFilters }): ReactElement {
  return (
    <View style={styles.stack}>
      <AlertButton search={search} label="Tell me when one is listed" variant="primary" />
      {search.query ? (
        <Button
          label="Ask parents nearby"
          icon="megaphone-outline"
          variant="secondary"
          onPress={() => startAsking(search.query)}
        />
      ) : null}
    </View>
  );
}

/** Above the results of one that did. */
export function AlertOffer({ search }: { search: SearchFilters }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="small" colour="muted" style={styles.words}>
        Hear first about new ones
      </Text>
      <AlertButton search={search} label="Alert me" compact />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { width: '100%', maxWidth: 400, alignSelf: 'center', gap: space.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingBottom: space.sm,
  },
  words: { flexGrow: 1, flexBasis: 100 },
});
