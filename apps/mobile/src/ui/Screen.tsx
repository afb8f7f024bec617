import type { ReactElement, ReactNode, RefObject } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from './theme';
import { size, space } from './tokens';
import { Scroller, type ScrollerRef } from './Scroller';

interface Props {
  header?: ReactNode;
  /** Stays above the keyboard and the home bar: the place for the main action. */
  footer?: ReactNode;
  /** Scrolls, pads and spaces its children. Leave it off where the child is a list. */
  scroll?: boolean;
  scrollRef?: RefObject<ScrollerRef | null>;
  /** A wider column, for a grid. */
  wide?: boolean;
  /** Lets a photo run under the status bar. */
  bleed?: boolean;
  children: ReactNode;
}

export function Screen(props: Props): ReactElement {
  const { header, footer, scroll, scrollRef, wide, bleed, children } = props;
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const column = [styles.column, { maxWidth: wide ? size.wideColumn : size.column }];
  const clearance = { paddingTop: bleed ? 0 : top, paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room left for that is given back.
      keyboardVerticalOffset={footer ? -bottom : 0}
      style={[styles.screen, clearance]}
    >
      {header ? <View style={column}>{header}</View> : null}
      {scroll ? (
        <Scroller ref={scrollRef} contentContainerStyle={styles.grow}>
          <View
            style={[column, styles.padded, { paddingBottom: space.xl + (footer ? 0 : bottom) }]}
          >
            {children}
          </View>
        </Scroller>
      ) : (
        <View style={[column, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: space.md + bottom }]}>
          <View style={[column, styles.actions]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.background },
  column: { width: '100%', alignSelf: 'center' },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  padded: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.sm },
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colours.line,
    backgroundColor: colours.surface,
  },
  actions: { gap: space.sm, paddingHorizontal: space.lg },
}));
