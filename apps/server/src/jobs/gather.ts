/** Collects whatever arrives during a wait, which the first item starts, and runs it as one batch. */
export function gather<Item>(
  wait: () => Promise<unknown>,
  run: (batch: Item[]) => Promise<void> | void,
): (item: Item) => Promise<void> {
  let open: { batch: Item[]; done: Promise<void> } | undefined;

  async function runAfterWaiting(batch: Item[]): Promise<void> {
    await wait();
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
