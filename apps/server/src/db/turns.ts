/** Runs work for one key after all earlier work for that key. */
export type InTurn = <T>(key: string, run: () => Promise<T>) => Promise<T>;

export function createTurns(): InTurn {
  const lastOf = new Map<string, Promise<unknown>>();
  return (key, run) => {
    const result = (lastOf.get(key) ?? Promise.resolve()).then(run);
    const finished: Promise<unknown> = result
      .catch(() => undefined)
      .then(() => lastOf.get(key) === finished && lastOf.delete(key));
    lastOf.set(key, finished);
    return result;
  };
}
