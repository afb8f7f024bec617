import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { makeStyles } from './theme';
import { radius } from './tokens';

interface Props {
  uri?: string | null;
  /** Without it, a square as wide as its parent. */
  size?: number;
  /** For something that has gone. */
  faded?: boolean;
}

/** A square photo beside its title. The icon beneath shows while there is no picture. */
export function Thumbnail({ uri, size, faded }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.frame, size ? { width: size, borderRadius: radius.sm } : null]}
    >
      <Icon name="image-outline" size={size ? size * 0.4 : 36} colour="fieldBorder" />
      {uri && (
        <View style={styles.cover}>
          <Photo uri={uri} />
        </View>
      )}
      {faded && <View style={[styles.cover, styles.veil]} />}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  frame: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colours.placeholder,
  },
  cover: { position: 'absolute', inset: 0 },
  veil: { backgroundColor: colours.line, opacity: 0.75 },
}));
