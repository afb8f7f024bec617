import { isLiveItem, type Item, type ItemCard } from '@hand-me-down/contract';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ReportMenu } from '@/features/reports';
import { shareItem } from '@/features/sharing';
import { goBack, IconButton, makeStyles, size, space, usePageTitle } from '@/ui';

export const BAR_HEIGHT = size.target + 2 * space.sm;

interface Props {
  item: Item | ItemCard;
  /** Otherwise it is an ordinary header, so that its buttons cover no words. */
  overPhoto: boolean;
}

function MoreOptions({ item: { id, title, owner } }: { item: Item }): ReactElement {
  const reportable: ComponentProps<typeof ReportMenu>['reportable'] = [
    { kind: 'item', id, name: 'this item' },
  ];
  if (owner.id) reportable.push({ kind: 'user', id: owner.id, name: owner.display_name });
  return <ReportMenu title={title} reportable={reportable} parent={owner} variant="floating" />;
}

export function ItemBar({ item, overPhoto }: Props): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  usePageTitle(item.title);
  const share = (): void => shareItem(item);
  return (
    <View pointerEvents="box-none" style={[styles.bar, !overPhoto && styles.solid]}>
      <View pointerEvents="none" style={[styles.statusBar, { height: top }]} />
      <View pointerEvents="box-none" style={styles.controls}>
        <IconButton
          icon="chevron-back"
          label="Back"
          variant="floating"
          onPress={goBack}
          style={styles.back}
        />
        {isLiveItem(item.status) && (
          <IconButton icon="share-outline" label="Share" variant="floating" onPress={share} />
        )}
        {'owner' in item && !item.is_mine && <MoreOptions item={item} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  bar: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0 },
  solid: {
    borderBottomWidth: 1,
    borderBottomColor: colours.line,
    backgroundColor: colours.background,
  },
  // Keeps the clock readable over any photo.
  statusBar: { backgroundColor: `${colours.surface}B3` },
  controls: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  back: { marginRight: 'auto' },
}));
