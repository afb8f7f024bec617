import { expect, test } from 'vitest';
import blind from './cases/goods-blind.json';
import cases from './cases/goods.json';
import { goodsRulesFor, refuseUnsafeGoods } from './goods';
import { goodsTable } from './goods-table';

test.each(cases)('$title / $description falls under $rules', ({ rules, ...listing }) => {
  expect(goodsRulesFor(listing).map(({ id }) => id)).toEqual(rules);
});

test.each(blind)('$title / $description calls for $expect', ({ expect: label, ...listing }) => {
  const action = goodsRulesFor(listing)[0]?.action ?? 'none';
  expect(action === 'warn' ? 'advise' : action).toBe(label);
});

test('the table is in order of seriousness, so the first rule decides a refusal', () => {
  const actions = [...new Set(goodsTable.map(({ action }) => action))];
  expect(actions).toEqual(['refuse', 'confirm', 'warn', 'advise']);
  const listing = { title: 'Car seat and Calpol', description: '', history_confirmed: true };
  expect(() => refuseUnsafeGoods(listing)).toThrow('Medicines can’t be listed');
});
