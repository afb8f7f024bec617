import {
  useEffect,
  useRef,
  useState,
  type ComponentProps,
  type ComponentRef,
  type ReactElement,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import { Chip } from './Chip';
import { revealsFocus, size, space } from './tokens';

interface GroupProps {
  /** Names the group for a screen reader. */
  label: string;
  role?: 'group' | 'radiogroup';
  chips: ComponentProps<typeof Chip>[];
  /** On a phone, one line that scrolls to the screen's edges, in place of wrapping. */
  scroll?: boolean;
}

/** Leaves the chip before a revealed one in sight. */
const LEAD_IN = 112;

function Strip({ label, role, chips }: GroupProps): ReactElement {
  const { width } = useWindowDimensions();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const offset = useRef(0);
  const [places, setPlaces] = useState<Partial<Record<string, LayoutRectangle>>>({});
  const chosen = places[chips.find(({ selected }) => selected)?.label ?? ''];

  // A choice that was remembered or suggested may lie beyond the edge.
  useEffect(() => {
    if (!chosen) return;
    const left = chosen.x - offset.current;
    if (left >= 0 && left + chosen.width <= width - space.lg) return;
    const leadIn = Math.min(LEAD_IN, Math.max(0, width - chosen.width - 2 * space.lg));
    scroller.current?.scrollTo({ x: Math.max(0, chosen.x - leadIn), animated: false });
  }, [chosen, width]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.x)}
      style={styles.bleed}
      contentContainerStyle={styles.inset}
    >
      <View role={role} aria-label={label} style={styles.row}>
        {chips.map((chip) => (
          <View
            key={chip.label}
            onLayout={({ nativeEvent: { layout } }) =>
              setPlaces((known) => ({ ...known, [chip.label]: layout }))
            }
          >
            <Chip {...chip} />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

export function ChipGroup({ label, role = 'group', chips, scroll }: GroupProps): ReactElement {
  // A wide window has the room to wrap, and may have a mouse that cannot scroll sideways.
  const narrow = useWindowDimensions().width <= size.column;
  if (scroll && narrow) return <Strip {...{ label, role, chips }} />;
  return (
    <View role={role} aria-label={label} style={[styles.row, styles.wrapped]}>
      {chips.map((chip) => (
        <Chip key={chip.label} {...chip} />
      ))}
    </View>
  );
}

interface RowProps<T> extends Pick<GroupProps, 'label' | 'scroll'> {
  options: readonly { value: T; label: string }[];
  value: T | undefined;
  onChange: (value: T) => void;
}

/** A choice of one from a few. */
export function ChipRow<T>({ options, value, onChange, ...group }: RowProps<T>): ReactElement {
  const chips = options.map((option) => ({
    role: 'radio' as const,
    label: option.label,
    selected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return <ChipGroup {...group} role="radiogroup" chips={chips} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: space.sm, rowGap: 2 },
  wrapped: { flexWrap: 'wrap' },
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, ...revealsFocus },
  inset: { paddingHorizontal: space.lg },
});
