import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColours } from './theme';
import { palettes, radius, space } from './tokens';
import { Touchable } from './Touchable';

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

export function ListRow(props: Props): ReactElement {
  const { title, subtitle, icon, leading, destructive, onPress } = props;
  const { trailing = onPress && <Icon name="chevron-forward" size={20} colour="muted" /> } = props;
  const content = (
    <>
      {icon ? <Icon name={icon} colour={destructive ? 'accent' : 'primary'} /> : leading}
      <View style={styles.words}>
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
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SwitchRowProps extends Pick<Props, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
  const colours = useColours();
  const thumb = palettes.light.surface;
  const control = (
    <Switch
      aria-label={row.title}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={space.md}
      trackColor={{ true: colours.primary, false: colours.fieldBorder }}
      thumbColor={thumb}
      // The web build takes the thumb's colour when on from a prop of its own.
      {...{ activeThumbColor: thumb }}
    />
  );
  return <ListRow {...row} trailing={control} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
});
