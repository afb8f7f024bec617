import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useColours } from './theme';
import { radius, space } from './tokens';

type Props = Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius'>;

/** The shape of something that is still loading. */
export function Skeleton(shape: Props): ReactElement {
  return <View style={[styles.block, { backgroundColor: useColours().placeholder }, shape]} />;
}

export function RowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={56} height={56} />
      <View style={styles.lines}>
        <Skeleton width="55%" height={16} />
        <Skeleton width="80%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  lines: { flex: 1, gap: space.sm },
});
