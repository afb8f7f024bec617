import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from './Photo';
import { Text } from './Text';
import { useColours } from './theme';
import { radius } from './tokens';

const grounds = ['lilac', 'peach', 'soft', 'butter'] as const;

interface Props {
  name: string;
  uri?: string | null;
  size?: number;
}

/** Always shown beside the name, so a screen reader skips it. */
export function Avatar({ name, uri, size = 44 }: Props): ReactElement {
  const [initial = ''] = Array.from(name.trim());
  const ground = grounds[(initial.codePointAt(0) ?? 0) % grounds.length] ?? 'soft';
  const backgroundColor = useColours()[ground];
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
      >
        {initial.toUpperCase()}
      </Text>
      {uri && <Photo uri={uri} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
});
