import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColours } from './theme';
import type { Colour } from './tokens';

interface Props {
  label?: string;
  colour?: Colour;
}

export function Spinner({ label = 'Loading', colour = 'primary' }: Props): ReactElement {
  return <ActivityIndicator aria-label={label} color={useColours()[colour]} />;
}
