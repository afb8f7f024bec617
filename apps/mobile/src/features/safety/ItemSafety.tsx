import { goodsRulesFor, type GoodsRule, type Item, type Recall } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { openWebPage } from '@/platform/links';
import { Icon, makeStyles, radius, space, Text, toastError, Touchable } from '@/ui';
import { GoodsCard } from './GoodsCard';
import { SafetyCard } from './SafetyCard';

function RecallLink({ title, url }: Recall): ReactElement {
  const styles = useStyles();
  const open = (): void => {
    openWebPage(url).catch(() => toastError('GOV.UK couldn’t be opened on this device.'));
  };
  return (
    <Touchable role="link" onPress={open} style={styles.link}>
      <Text variant="label" colour="primary" style={styles.fill}>
        Read on GOV.UK: {title}
      </Text>
      <Icon name="open-outline" size={20} colour="primary" />
    </Touchable>
  );
}

function adviceOn(item: Item, rule: GoodsRule): string {
  if (rule.action !== 'confirm') return item.is_mine ? rule.toGiver : rule.toSeeker;
  if (!item.history_confirmed) {
    return item.is_mine ? rule.toGiver : `Ask whether it has been in a crash. ${rule.toSeeker}`;
  }
  const vouched = 'confirmed that it has never been in a crash';
  return item.is_mine
    ? `You ${vouched}.`
    : `${item.owner.display_name} has ${vouched}. ${rule.toSeeker}`;
}

/** Recalls and advice, worded for whichever parent is looking. */
export function ItemSafety({ item }: { item: Item }): ReactElement {
  const before = item.is_mine ? 'pass it on' : 'use it';
  return (
    <>
      {item.recalls.length > 0 && (
        <SafetyCard
          tone="error"
          icon="warning"
          heading="Possible recall"
          message={`This may match an official safety notice. Compare the model and batch before you ${before}.`}
        >
          {item.recalls.map((recall) => (
            <RecallLink key={recall.url} {...recall} />
          ))}
        </SafetyCard>
      )}
      {goodsRulesFor(item).map((rule) => (
        <GoodsCard key={rule.id} rule={rule} message={adviceOn(item, rule)} />
      ))}
    </>
  );
}

const useStyles = makeStyles((colours) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.sm,
    backgroundColor: colours.surface,
  },
  fill: { flex: 1 },
}));
