import { goodsRulesFor, type GoodsRule, type Item } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { GoodsCard } from './GoodsCard';
import { RecallCard } from './RecallCard';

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
  return (
    <>
      <RecallCard item={item} />
      {goodsRulesFor(item).map((rule) => (
        <GoodsCard key={rule.id} rule={rule} message={adviceOn(item, rule)} />
      ))}
    </>
  );
}
