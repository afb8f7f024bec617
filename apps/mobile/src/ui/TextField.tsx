import { useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { makeStyles, useColours } from './theme';
import { fonts, radius, size, space } from './tokens';
import { useRevealed } from './Scroller';
import { useZoomed } from './room';

export type TextFieldRef = ComponentRef<typeof TextInput>;

interface Props extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search bar. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Hides what is typed, with a button that reveals it. */
  password?: boolean;
  ref?: Ref<TextFieldRef>;
}

export function TextField(props: Props): ReactElement {
  const {
    label,
    hideLabel,
    error,
    hint,
    icon: wantedIcon,
    trailing,
    password,
    style,
    ...input
  } = props;
  const styles = useStyles();
  const colours = useColours();
  const icon = useZoomed() ? undefined : wantedIcon;
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="strong">{label}</Text>}
      <View style={[styles.box, focused && styles.focused, error !== undefined && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} colour="muted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colours.muted}
          cursorColor={colours.primary}
          {...(password && {
            secureTextEntry: !revealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, icon && styles.afterIcon, input.multiline && styles.tall, style]}
        />
        {password && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide password' : 'Show password'}
            colour="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

/** The line under a field: its error, or else its hint. */
export function FieldNote({ error, hint }: Pick<Props, 'error' | 'hint'>): ReactElement | null {
  const styles = useStyles();
  const note = useRevealed(error);
  if (error) {
    return (
      <View ref={note} role="alert" aria-live="polite" style={styles.error}>
        <Icon name="alert-circle" size={18} colour="accent" />
        <Text variant="label" colour="accent" style={styles.errorText}>
          {error}
        </Text>
      </View>
    );
  }
  return hint ? (
    <Text variant="small" colour="muted">
      {hint}
    </Text>
  ) : null;
}

const useStyles = makeStyles((colours) => ({
  field: { gap: 6 },
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.fieldBorder,
    backgroundColor: colours.surface,
  },
  focused: {
    borderColor: colours.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colours.primary,
  },
  // Drawn inwards, so that the focus still shows around it.
  invalid: {
    borderColor: colours.accent,
    outlineOffset: 1,
    boxShadow: `inset 0 0 0 1px ${colours.accent}`,
  },
  icon: { paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: space.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colours.text,
    // The box shows focus, so the browser's own ring is not wanted.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterIcon: { paddingLeft: space.sm, paddingRight: space.xs },
  // A phone's field grows with its text. `fieldSizing` asks the same of a browser's.
  tall: { minHeight: 104, textAlignVertical: 'top', ...{ fieldSizing: 'content' } },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
}));
