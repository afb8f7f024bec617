import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * One of several that share a space. A hidden one keeps its layout, and so its scroll position, but
 * is out of reach of fingers, the Tab key and screen readers.
 */
export function Pane({ hidden, children }: { hidden: boolean; children: ReactNode }): ReactElement {
  return (
    <View
      aria-hidden={hidden}
      {...{ inert: hidden }}
      style={[StyleSheet.absoluteFill, hidden && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
