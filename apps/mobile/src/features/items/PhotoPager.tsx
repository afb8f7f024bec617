import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { isHandheld } from '@/platform/handheld';
import { IconButton, makeStyles, radius, space } from '@/ui';

interface Props {
  paths: string[];
  width: number;
  height: number;
  initialIndex?: number;
  /** Room to leave under the dots. */
  bottomInset?: number;
  renderPhoto: (path: string, index: number) => ReactElement;
}

/** Photos side by side, turned by a swipe or, where there is a mouse, by arrows. */
export function PhotoPager(props: Props): ReactElement {
  const { paths, width, height, initialIndex = 0, bottomInset = 0, renderPhoto } = props;
  const styles = useStyles();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [index, setIndex] = useState(initialIndex);
  const turnTo = (page: number, animated = true): void =>
    scroller.current?.scrollTo({ x: page * width, animated });
  return (
    <View style={[styles.pager, { width, height }]}>
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onContentSizeChange={() => turnTo(index, false)}
        onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {paths.map((path, page) => (
          <View key={path} style={{ width, height }}>
            {renderPhoto(path, page)}
          </View>
        ))}
      </ScrollView>
      {!isHandheld && index > 0 && (
        <IconButton
          icon="arrow-back"
          label="Previous photo"
          variant="corner"
          onPress={() => turnTo(index - 1)}
          style={styles.previous}
        />
      )}
      {!isHandheld && index < paths.length - 1 && (
        <IconButton
          icon="arrow-forward"
          label="Next photo"
          variant="corner"
          onPress={() => turnTo(index + 1)}
          style={styles.next}
        />
      )}
      {paths.length > 1 && (
        <View
          role="img"
          aria-label={`Showing photo ${index + 1} of ${paths.length}`}
          style={[styles.dots, { bottom: bottomInset + space.md }]}
        >
          {paths.map((path, page) => (
            <View key={path} style={[styles.dot, page === index && styles.current]} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  pager: { justifyContent: 'center' },
  previous: { position: 'absolute', left: space.md },
  next: { position: 'absolute', right: space.md },
  dots: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 6,
    padding: 7,
    borderRadius: radius.round,
    backgroundColor: colours.surface,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round, backgroundColor: colours.fieldBorder },
  current: { width: 16, backgroundColor: colours.primary },
}));
