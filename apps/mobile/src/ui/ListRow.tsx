import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColours } from './theme';
import { palettes, radius, space } from './tokens';
import { Touchable } from './Touchable';
import { useLargeText } from './room';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A picture in place of the icon. */
  leading?: ReactNode;
  /** A row that can be pressed has a chevron unless this replaces it. */
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?: () => void;
}

function Content({ title, subtitle, icon, leading, trailing, destructive }: Props): ReactElement {
  return (
    <>
      {icon ? <Icon name={icon} colour={destructive ? 'accent' : 'primary'} /> : leading}
      <View style={useLargeText() ? styles.wideWords : styles.words}>
        <Text variant="strong" colour={destructive ? 'accent' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" colour="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
}

export function ListRow({ onPress, ...row }: Props): ReactElement {
  const largeText = useLargeText();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <Content {...row} />
      </View>
    );
  }
  const { trailing = !largeText && <Icon name="chevron-forward" size={20} colour="muted" /> } = row;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Content {...row} trailing={trailing} />
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<Props, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control, since a switch alone is a small thing to hit with one thumb. */
export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
  const colours = useColours();
  const thumb = palettes.light.surface;
  const picture = (
    <View aria-hidden {...{ inert: true }} pointerEvents="none" style={disabled && styles.faded}>
      <Switch
        value={value}
        trackColor={{ true: colours.primary, false: colours.fieldBorder }}
        thumbColor={thumb}
        // The web build takes the thumb's colour when on from a prop of its own.
        {...{ activeThumbColor: thumb }}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, styles.legible]}
    >
      <Content {...row} trailing={picture} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
  // Whatever would leave large text less than this goes on a line of its own.
  wideWords: { flexGrow: 1, flexBasis: '70%' },
  // Only the switch fades, since the words say why it is off.
  legible: { opacity: 1 },
  faded: { opacity: 0.45 },
});
