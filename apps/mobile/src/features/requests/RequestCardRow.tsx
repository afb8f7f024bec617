import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, makeStyles, space, Text, Touchable, useLargeText, type IconName } from '@/ui';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  onPress: () => void;
}

/** A slim line at the foot of a `RequestCard`. */
export function RequestCardRow({ icon, title, detail, onPress }: Props): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <Touchable
      aria-label={detail ? `${title} ${detail}` : title}
      onPress={() => onPress()}
      style={styles.row}
    >
      {!largeText && (
        <View style={styles.icon}>
          <Icon name={icon} size={20} colour="primary" />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="label" colour={detail ? 'text' : 'primary'}>
          {title}
        </Text>
        {detail && (
          <Text variant="small" colour="muted" numberOfLines={1} style={styles.detail}>
            {detail}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} colour="muted" />
    </Touchable>
  );
}

const useStyles = makeStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
  // As wide as the thumbnail above it, so that the words line up.
  icon: { width: 48, alignItems: 'center' },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  detail: { flexShrink: 1, maxWidth: '100%' },
}));
