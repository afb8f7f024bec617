import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useColours } from './theme';
import { typeScale, type Colour } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  colour?: Colour;
  centred?: boolean;
}

/** As in the systems' own styles, a title grows less than reading text does. */
const TITLE_GROWTH = 1.5;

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
      maxFontSizeMultiplier={variant === 'title' ? TITLE_GROWTH : undefined}
      // Without a least width, a browser lets one long word push its row's buttons out of sight.
      style={[
        typeScale[variant],
        { color, minWidth: 0 },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
