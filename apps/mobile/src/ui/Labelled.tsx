import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space } from './tokens';

interface Props {
  label: string;
  /** A quieter remark after the label. */
  note?: string;
  children: ReactNode;
}

/** A form's label above a control that has none of its own, such as a row of chips. */
export function Labelled({ label, note, children }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="strong">
        {label}
        {note ? <Text variant="small" colour="muted">{` · ${note}`}</Text> : null}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
