import { setTimeout as sleep } from 'node:timers/promises';

/** Collects whatever arrives within `waitMs` of the first, and runs it as one batch. */
export function gather<Item>(
  waitMs: number,
  run: (batch: Item[]) => Promise<void> | void,
): (item: Item) => Promise<void> {
  let open: { batch: Item[]; done: Promise<void> } | undefined;

  async function runAfterWaiting(batch: Item[]): Promise<void> {
    await sleep(waitMs);
    open = undefined;
    await run(batch);
  }

  return (item) => {
    if (!open) {
      const batch: Item[] = [];
      open = { batch, done: runAfterWaiting(batch) };
    }
    open.batch.push(item);
    return open.done;
  };
}
