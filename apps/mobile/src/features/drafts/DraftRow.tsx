import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, confirm, IconButton, ListRow, space, useZoomed } from '@/ui';
import { draftHref, type Draft } from './draft';
import { discardDraft } from './draft-store';
import { DraftThumbnail } from './DraftThumbnail';

export function DraftRow({ draft }: { draft: Draft }): ReactElement {
  const title = draft.title.trim() || 'Unnamed item';
  const stacked = useZoomed();

  async function discard(): Promise<void> {
    const sure = await confirm({
      title: 'Discard this draft?',
      message: draft.published
        ? 'The listing stays as it is, without your changes.'
        : 'Its words and photos will be removed from this device.',
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (sure) discardDraft(draft.id);
  }

  return (
    <Card list>
      <View style={!stacked && styles.row}>
        <View style={!stacked && styles.fill}>
          <ListRow
            title={title}
            subtitle={draft.published ? 'Changes not saved yet' : 'Not published yet'}
            leading={<DraftThumbnail photo={draft.photos[0]} size={56} />}
            trailing={null}
            onPress={() => router.push(draftHref(draft))}
          />
        </View>
        <IconButton
          icon="trash-outline"
          label={`Discard draft: ${title}`}
          colour="muted"
          onPress={() => void discard()}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  fill: { flex: 1 },
});
