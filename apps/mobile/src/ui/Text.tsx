import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useColours } from './theme';
import { typeScale, type Colour } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  colour?: Colour;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  centred,
  style,
  ...props
}: Props): ReactElement {
  const color = useColours()[colour];
  return (
    <NativeText
      style={[typeScale[variant], { color }, centred && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
