import type { Conversation } from '@hand-me-down/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { describeRequest } from '@/features/requests';
import { Icon, makeStyles, radius, space, Text, Touchable, useLargeText } from '@/ui';
import { useCramped } from './use-cramped';

/** Of the window's height. */
const LARGEST_SHARE = 0.45;

interface Props {
  conversation: Conversation;
  children: ReactNode;
}

/** Keeps the item's card above the messages. With large text it would hide them, so it folds away. */
export function PinnedCard({ conversation, children }: Props): ReactElement {
  const styles = useStyles();
  const cramped = useCramped();
  const folds = useLargeText();
  const [unfolded, setUnfolded] = useState(false);
  const maxHeight = useWindowDimensions().height * LARGEST_SHARE;
  const { label, successful } = describeRequest(conversation);
  return (
    <View style={[styles.pinned, cramped && styles.hidden]}>
      {folds && (
        <Touchable
          aria-label={`${conversation.item.title} ${label}`}
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          style={styles.fold}
        >
          <Text
            variant="label"
            colour={successful ? 'primary' : 'text'}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Text>
          <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={18} colour="muted" />
        </Touchable>
      )}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={[{ maxHeight }, folds && !unfolded && styles.hidden]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  pinned: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.xs },
  hidden: { display: 'none' },
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  label: { flex: 1 },
}));
