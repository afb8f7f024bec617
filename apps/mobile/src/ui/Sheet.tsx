import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Keyboard, KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, size, space } from './tokens';
import { useEntrance } from './useEntrance';
import { Scroller } from './Scroller';
import { useZoomed } from './room';

interface Props {
  /** Leave it out where the sheet is only rendered while open. */
  visible?: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

/** Rises from the bottom of a phone, within reach of the thumb, and is centred on a wide screen. */
export function Sheet({ visible = true, ...props }: Props): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const floating = useWindowDimensions().width > size.column;
  const zoomed = useZoomed();
  const [bodyHeight, setBodyHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const scrolls = contentHeight > bodyHeight + 1;
  const entrance = useEntrance(floating ? space.lg : 120);
  // A keyboard left open by the screen beneath would cover the sheet.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
  return (
    <Overlay label={title} onClose={onClose}>
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={styles.scrim}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        pointerEvents="box-none"
        style={[styles.frame, floating && styles.centred, { paddingTop: top + space.xl }]}
      >
        <Animated.View
          style={[
            styles.panel,
            floating && styles.floating,
            { paddingBottom: bottom + space.lg },
            entrance,
          ]}
        >
          <View style={styles.header}>
            <Text
              role="heading"
              variant={zoomed ? 'strong' : 'heading'}
              numberOfLines={3}
              maxFontSizeMultiplier={1.5}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="close" label="Close" colour="muted" onPress={onClose} />
          </View>
          <Scroller
            onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            style={styles.body}
            contentContainerStyle={styles.content}
          >
            {children}
          </Scroller>
          {footer ? <View style={[styles.footer, scrolls && styles.ruled]}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = makeStyles((colours) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colours.scrim },
  frame: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center', paddingBottom: space.xl },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colours.background,
    // In the dark theme the scrim alone does not set the sheet apart.
    boxShadow: `0 0 0 1px ${colours.line}`,
  },
  floating: { width: 480, borderRadius: radius.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  title: { flex: 1 },
  body: { flexGrow: 0 },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.lg },
  // Shows that the body goes on beneath. A shadow, so that it changes no height.
  ruled: { boxShadow: `inset 0 1px 0 ${colours.line}` },
}));
