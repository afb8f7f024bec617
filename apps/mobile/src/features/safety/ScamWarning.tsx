import { scamSignIn, scamWarnings } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice, space } from '@/ui';

interface Props {
  /** A message from the other parent. Its sender is never shown the warning. */
  text: string;
  onReport: () => void;
}

export function ScamWarning({ text, onReport }: Props): ReactElement | null {
  const sign = scamSignIn(text);
  if (!sign) return null;
  return (
    <View style={styles.warning}>
      <Notice
        icon="shield-outline"
        message={scamWarnings[sign]}
        action={{ label: 'Report', onPress: onReport }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { alignSelf: 'stretch', paddingVertical: space.xs },
});
