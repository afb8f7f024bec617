import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { space } from './tokens';
import { useLargeText } from './room';

interface Props {
  picture: ReactNode;
  /** Between the lines of words. */
  gap?: ViewStyle['gap'];
  children: ReactNode;
}

/** Words beside a picture, or beneath it where large text needs the whole width. */
export function Beside({ picture, gap, children }: Props): ReactElement {
  const stacked = useLargeText();
  return (
    <View style={stacked ? styles.stack : styles.row}>
      {picture}
      <View style={[!stacked && styles.fill, { gap }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  stack: { gap: space.sm },
  fill: { flex: 1, alignSelf: 'center' },
});
