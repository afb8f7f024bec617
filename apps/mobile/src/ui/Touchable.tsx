import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size } from './tokens';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const target = { minWidth: size.target, minHeight: size.target };

/** What every control is made of: a role, a thumb-sized target, and pressed and disabled looks. */
export function Touchable({ style, disabled, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        target,
        style,
        pressed && { opacity: 0.65 },
        disabled && !props['aria-busy'] && { opacity: 0.45 },
      ]}
      {...props}
    />
  );
}
