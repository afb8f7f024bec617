import { goodsRulesFor, historyStatement, type ListingText } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { Beside, Icon, makeStyles, radius, space, Text, Touchable } from '@/ui';
import { GoodsCard } from './GoodsCard';

interface Props {
  listing: ListingText & { history_confirmed: boolean };
  onConfirm: (confirmed: boolean) => void;
}

/** What a giver should know about the thing they are describing, as they type. */
export function GoodsCheck({ listing, onConfirm }: Props): ReactElement {
  const styles = useStyles();
  const confirmed = listing.history_confirmed;
  return (
    <>
      {goodsRulesFor(listing).map((rule) => (
        <GoodsCard key={rule.id} rule={rule} message={rule.toGiver}>
          {rule.action === 'confirm' && (
            <Touchable
              role="checkbox"
              aria-checked={confirmed}
              aria-label={historyStatement}
              onPress={() => onConfirm(!confirmed)}
              style={styles.statement}
            >
              <Beside
                picture={
                  <Icon
                    name={confirmed ? 'checkbox' : 'square-outline'}
                    size={26}
                    colour={confirmed ? 'primary' : 'fieldBorder'}
                  />
                }
              >
                <Text variant="label">{historyStatement}</Text>
              </Beside>
            </Touchable>
          )}
        </GoodsCard>
      ))}
    </>
  );
}

const useStyles = makeStyles((colours) => ({
  statement: {
    padding: space.md,
    borderRadius: radius.sm,
    backgroundColor: colours.surface,
  },
}));
