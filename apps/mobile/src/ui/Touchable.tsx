import type { ComponentRef, ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size } from './tokens';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<ComponentRef<typeof Pressable>>;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

const target = { minWidth: size.target, minHeight: size.target };

/** The web build gives the space bar only to buttons, and these expect it too. */
const SPACE_BAR_ROLES = ['radio', 'checkbox', 'switch', 'tab'];

/** What every control is made of: a role, a thumb-sized target, and pressed and disabled looks. */
export function Touchable({ role = 'button', style, disabled, ...props }: Props): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onKeyDown={(event) => {
        if (disabled || event.nativeEvent.key !== ' ' || !SPACE_BAR_ROLES.includes(role)) return;
        event.preventDefault();
        props.onPress?.();
      }}
      style={({ pressed }) => [
        target,
        disabled && !props['aria-busy'] && { opacity: 0.45 },
        style,
        pressed && { opacity: 0.65 },
      ]}
      {...props}
    />
  );
}
