import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { space } from './tokens';
import { Touchable } from './Touchable';

interface Props<T> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: T; label: string; picture?: ReactNode }[];
  value: T | undefined;
  onChange: (value: T) => void;
}

/** A choice of one, where the options are too long for chips. */
export function RadioList<T extends string | null>(props: Props<T>): ReactElement {
  const { label, options, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label}>
      <Card list>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={styles.row}
            >
              {option.picture}
              <Text variant={chosen ? 'strong' : 'body'} style={styles.label}>
                {option.label}
              </Text>
              <Icon
                name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                colour={chosen ? 'primary' : 'fieldBorder'}
              />
            </Touchable>
          );
        })}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  label: { flex: 1 },
});
