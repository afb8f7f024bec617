import { useRef, type ComponentRef, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { isHandheld } from '@/platform/handheld';
import { makeStyles, radius, space, Text, Touchable } from '@/ui';

interface Tile {
  value: string;
  label: string;
  /** A smaller line above the label. */
  caption?: string;
  disabled?: boolean;
}

interface Props {
  /** Names the group for a screen reader. */
  label: string;
  tiles: Tile[];
  value: string;
  onChange: (value: string) => void;
  style: StyleProp<ViewStyle>;
  tileStyle: StyleProp<ViewStyle>;
}

const ARROWS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** Days or times to choose one of. In a browser they are one tab stop, and the arrow keys choose. */
export function Tiles({ label, tiles, value, onChange, style, tileStyle }: Props): ReactElement {
  const styles = useStyles();
  const views = useRef<Partial<Record<string, ComponentRef<typeof View> | null>>>({});
  const choices = tiles.filter(({ disabled }) => !disabled).map((tile) => tile.value);
  const tabStop = choices.includes(value) ? value : choices[0];

  function move(from: string, step: number): void {
    const next = choices.at((choices.indexOf(from) + step) % choices.length) ?? from;
    onChange(next);
    views.current[next]?.focus();
  }

  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {tiles.map((tile) => {
        const selected = tile.value === value;
        return (
          <Touchable
            key={tile.value}
            ref={(view) => void (views.current[tile.value] = view)}
            role="radio"
            aria-label={tile.caption ? `${tile.caption} ${tile.label}` : tile.label}
            aria-checked={selected}
            disabled={tile.disabled}
            tabIndex={isHandheld || tile.value === tabStop ? 0 : -1}
            onPress={() => onChange(tile.value)}
            onKeyDown={(event) => {
              const { key } = event.nativeEvent;
              const step = key === ' ' ? 0 : ARROWS[key];
              if (step === undefined) return;
              event.preventDefault();
              move(tile.value, step);
            }}
            style={[styles.tile, selected && styles.selected, tileStyle]}
          >
            {tile.caption && (
              <Text variant="caption" colour={selected ? 'onPrimary' : 'muted'}>
                {tile.caption}
              </Text>
            )}
            <Text
              variant={tile.caption ? 'strong' : 'label'}
              colour={selected ? 'onPrimary' : 'text'}
            >
              {tile.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  selected: { borderColor: colours.primary, backgroundColor: colours.primary },
}));
