import type { ReactElement } from 'react';
import { View } from 'react-native';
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
  role?: 'button' | 'radio' | 'checkbox';
  /** Ends with a cross, for a chip that a tap takes away. */
  removable?: boolean;
  'aria-label'?: string;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, icon, selected = false, onPress, removable, role = 'button' } = props;
  const styles = useStyles();
  const ink = selected ? 'primary' : 'text';
  const pill = (
    <View style={[styles.pill, selected && styles.selected]}>
      {icon && <Icon name={icon} size={16} colour={ink} />}
      <Text variant="label" colour={ink}>
        {label}
      </Text>
      {removable && <Icon name="close" size={16} colour={ink} />}
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      role={role}
      aria-label={props['aria-label'] ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = makeStyles((colours) => ({
  target: { justifyContent: 'center', paddingVertical: 2, borderRadius: radius.round },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 15,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  // The thicker border marks the choice for someone who cannot tell the colours apart.
  selected: {
    paddingHorizontal: 14,
    paddingVertical: space.xs - 1,
    borderWidth: 2,
    borderColor: colours.primary,
    backgroundColor: colours.soft,
  },
}));
