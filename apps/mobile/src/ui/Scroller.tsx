import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type RefObject,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from './tokens';

export type ScrollerRef = ComponentRef<typeof ScrollView>;
type ViewRef = ComponentRef<typeof View>;

/** Keeps a field in sight above its error. */
const HEADROOM = 120;

const Reveal = createContext<((view: ViewRef) => void) | null>(null);

/** Scrolls the view that takes this ref into sight whenever `news` becomes something else. */
export function useRevealed(news: string | undefined): RefObject<ViewRef | null> {
  const reveal = use(Reveal);
  const view = useRef<ViewRef>(null);
  useEffect(() => {
    if (news && view.current) reveal?.(view.current);
  }, [news, reveal]);
  return view;
}

interface Props extends Omit<ScrollViewProps, 'onScroll'> {
  ref?: RefObject<ScrollerRef | null>;
}

/** The body of a screen or sheet. Its button stays put, so an error may be out of sight. */
export function Scroller({ ref, onLayout, ...props }: Props): ReactElement {
  const ownRef = useRef<ScrollerRef>(null);
  const scroller = ref ?? ownRef;
  const sight = useRef({ top: 0, height: 0 });
  const revealing = useRef(false);

  const [reveal] = useState(() => (view: ViewRef): void => {
    // Of several errors that come together, the first is the one to show.
    if (revealing.current) return;
    revealing.current = true;
    requestAnimationFrame(() => {
      revealing.current = false;
      const content = scroller.current?.getInnerViewRef();
      if (!content) return;
      view.measureLayout(content, (_x, y, _width, height) => {
        const lowest = y + height + space.sm - sight.current.height;
        const { top } = sight.current;
        if (top > y || top < lowest) {
          scroller.current?.scrollTo({ y: Math.max(0, lowest, Math.min(top, y - HEADROOM)) });
        }
      });
    });
  });

  return (
    <Reveal value={reveal}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (sight.current.top = nativeEvent.contentOffset.y)}
        onLayout={(event) => {
          sight.current.height = event.nativeEvent.layout.height;
          onLayout?.(event);
        }}
        {...props}
      />
    </Reveal>
  );
}
