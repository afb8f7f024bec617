import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface Props {
  /** Holds rows, with a line between each, in place of padded content. */
  list?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ list, style, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, !list && styles.padded, style]}>
      {list
        ? Children.map(Children.toArray(children), (row, index) => (
            <View style={index > 0 && styles.ruled}>{row}</View>
          ))
        : children}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  card: {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  padded: { gap: space.md, padding: space.md },
  ruled: { borderTopWidth: 1, borderTopColor: colours.line },
}));
