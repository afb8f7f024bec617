import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { goBack } from './navigation';
import { usePageTitle } from './page';
import { Text } from './Text';
import { space } from './tokens';
import { Touchable } from './Touchable';
import { useZoomed } from './room';

interface Props {
  title: string;
  /** `none` gives the large title of a tab. */
  leading?: 'back' | 'close' | 'none';
  onLeave?: () => void;
  /** Sits before the title, such as an avatar. */
  picture?: ReactNode;
  /** Makes the picture and title a link. */
  onPressTitle?: () => void;
  trailing?: ReactNode;
}

export function Header(props: Props): ReactElement {
  const { title, leading = 'back', onLeave = goBack, picture, onPressTitle, trailing } = props;
  usePageTitle(title);
  const large = leading === 'none';
  const tight = useZoomed() && !large;
  const name = (
    <>
      {picture}
      <Text
        role="heading"
        variant={large ? 'title' : tight ? 'strong' : 'heading'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Text>
    </>
  );
  return (
    <View style={[styles.header, large && styles.large, tight && styles.tight]}>
      {leading === 'back' && <IconButton icon="chevron-back" label="Back" onPress={onLeave} />}
      {leading === 'close' && <IconButton icon="close" label="Close" onPress={onLeave} />}
      {onPressTitle ? (
        <Touchable role="link" onPress={() => onPressTitle()} style={styles.link}>
          {name}
        </Touchable>
      ) : (
        name
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  large: { paddingHorizontal: space.lg, paddingTop: space.sm },
  tight: { minHeight: 48, gap: 0, paddingHorizontal: 0 },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
