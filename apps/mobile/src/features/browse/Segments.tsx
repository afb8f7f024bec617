import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, space, Text, Touchable, useZoomed } from '@/ui';

export const segments = ['Items', 'Wanted', 'Meet-ups'] as const;
export type Segment = (typeof segments)[number];

interface Props {
  value: Segment;
  onChange: (segment: Segment) => void;
}

export function Segments({ value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const zoomed = useZoomed();
  return (
    <View role="tablist" style={[styles.row, zoomed && styles.tight]}>
      {segments.map((segment) => (
        <Touchable
          key={segment}
          role="tab"
          aria-selected={segment === value}
          onPress={() => onChange(segment)}
          style={[styles.segment, segment === value && styles.selected]}
        >
          <Text
            variant={zoomed ? 'label' : 'strong'}
            maxFontSizeMultiplier={1.5}
            colour={segment === value ? 'primary' : 'muted'}
          >
            {segment}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xl,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.line,
  },
  tight: { justifyContent: 'space-between', columnGap: 0, marginHorizontal: space.sm },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -1,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colours.primary },
}));
