import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, size, space, type Colour } from './tokens';
import { Touchable } from './Touchable';
import { useLargeText } from './room';

const inks = {
  primary: 'onPrimary',
  secondary: 'text',
  soft: 'primary',
  plain: 'primary',
  danger: 'onAccent',
} satisfies Record<string, Colour>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof inks;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Replaces the label for a screen reader, where the label needs its surroundings. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props): ReactElement {
  const { label, onPress, variant = 'primary', icon, compact, busy, disabled, style } = props;
  const styles = useStyles();
  const largeText = useLargeText();
  const ink = inks[variant];
  return (
    <Touchable
      aria-label={props['aria-label'] ?? label}
      aria-busy={busy}
      // A browser takes the focus from a disabled button, so a busy one only ignores presses.
      disabled={disabled}
      onPress={() => !busy && onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        largeText && styles.tight,
        style,
      ]}
    >
      {busy ? (
        <View aria-hidden>
          <Spinner colour={ink} />
        </View>
      ) : (
        icon && !largeText && <Icon name={icon} size={20} colour={ink} />
      )}
      <Text
        variant="strong"
        colour={ink}
        centred
        style={[styles.label, !compact && !largeText && styles.large]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colours) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  compact: { minHeight: size.target },
  tight: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  large: { fontSize: 17 },
  primary: { backgroundColor: colours.primary },
  secondary: { backgroundColor: colours.surface, borderWidth: 1, borderColor: colours.fieldBorder },
  soft: { backgroundColor: colours.soft },
  plain: { paddingHorizontal: space.sm },
  danger: { backgroundColor: colours.accent },
}));
