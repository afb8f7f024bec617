import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { makeStyles } from './theme';
import { radius, size, type Colour } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `floating` and the smaller `corner` sit on a photo; `outlined` sits beside a field or button. */
  variant?: 'plain' | 'floating' | 'corner' | 'outlined';
  colour?: Colour;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: Props): ReactElement {
  const { icon, label, onPress, variant = 'plain', colour, disabled, style } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.centre, style]}
    >
      <View style={[styles.centre, styles[variant]]}>
        <Icon name={icon} size={variant === 'corner' ? 20 : 24} colour={colour} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colours) => ({
  centre: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  plain: {},
  floating: { width: size.target, height: size.target, backgroundColor: colours.surface },
  corner: { width: 36, height: 36, backgroundColor: colours.surface },
  outlined: {
    width: size.control,
    height: size.control,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.fieldBorder,
    backgroundColor: colours.surface,
  },
}));
