import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  selected?: boolean;
  /** Without it the chip is a plain tag. */
  onPress?: () => void;
  role?: 'button' | 'radio';
  'aria-label'?: string;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, icon, selected = false, onPress, role = 'button' } = props;
  const styles = useStyles();
  const ink = selected ? 'primary' : 'text';
  const pill = (
    <View style={[styles.pill, selected && styles.selected]}>
      {icon && <Icon name={icon} size={16} colour={ink} />}
      <Text variant="label" colour={ink}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      role={role}
      aria-label={props['aria-label'] ?? label}
      aria-checked={role === 'radio' ? selected : undefined}
      onPress={() => onPress()}
      // The web build gives the space bar only to buttons.
      onKeyDown={(event) => {
        if (role !== 'radio' || event.nativeEvent.key !== ' ') return;
        event.preventDefault();
        onPress();
      }}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

interface ChipRowProps<T> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  /** One line that scrolls to the screen's edges, in place of wrapping. */
  scroll?: boolean;
}

/** A choice of one from a few. */
export function ChipRow<T>(props: ChipRowProps<T>): ReactElement {
  const { label, options, value, onChange, scroll } = props;
  const styles = useStyles();
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.row, !scroll && styles.wrapped]}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.inset}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = makeStyles((colours) => ({
  target: { justifyContent: 'center', borderRadius: radius.round },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 15,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  // The thicker border marks the choice for someone who cannot tell the colours apart.
  selected: {
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: colours.primary,
    backgroundColor: colours.soft,
  },
  row: { flexDirection: 'row', columnGap: space.sm, rowGap: 2 },
  wrapped: { flexWrap: 'wrap' },
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  inset: { paddingHorizontal: space.lg },
}));
