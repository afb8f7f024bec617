import type { ComponentProps, ReactElement } from 'react';
import { makeStyles, radius, space, Text, Touchable } from '@/ui';

interface Props extends Omit<ComponentProps<typeof Touchable>, 'onPress'> {
  label: string;
  /** A smaller line above the label. */
  caption?: string;
  selected: boolean;
  onPress: () => void;
}

/** One day or time to choose from. */
export function Tile({ label, caption, selected, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={caption ? `${caption} ${label}` : label}
      aria-checked={selected}
      // The web build gives the space bar only to buttons.
      onKeyDown={(event) => {
        if (event.nativeEvent.key !== ' ') return;
        event.preventDefault();
        props.onPress();
      }}
      style={[styles.tile, selected && styles.selected, style]}
      {...props}
    >
      {caption && (
        <Text variant="caption" colour={selected ? 'onPrimary' : 'muted'}>
          {caption}
        </Text>
      )}
      <Text variant={caption ? 'strong' : 'label'} colour={selected ? 'onPrimary' : 'text'}>
        {label}
      </Text>
    </Touchable>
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
