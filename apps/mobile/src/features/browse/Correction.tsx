import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, Text, Touchable } from '@/ui';

interface Props {
  typed: string;
  corrected: string;
  onInsist: () => void;
}

export function Correction({ typed, corrected, onInsist }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="status" aria-live="polite" variant="small">
        Showing results for <Text variant="label">{corrected}</Text>
      </Text>
      <Touchable onPress={onInsist} style={styles.original}>
        <Text variant="label" colour="primary">{`Search for “${typed}” instead`}</Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  original: { flexShrink: 1, justifyContent: 'center' },
});
