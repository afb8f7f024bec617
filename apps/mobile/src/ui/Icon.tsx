import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useColours } from './theme';
import type { Colour } from './tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  colour?: Colour;
  /** Only for an icon that says something which no text beside it says. */
  label?: string;
}

export function Icon({ name, size = 22, colour = 'text', label }: Props): ReactElement {
  const meaning = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return <Ionicons name={name} size={size} color={useColours()[colour]} {...meaning} />;
}
