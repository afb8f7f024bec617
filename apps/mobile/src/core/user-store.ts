import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { onAuthStateChanged, type Session } from './session';

export type UserStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Settles once the latest change is on disk, and rejects if it could not be written. */
  saved: () => Promise<void>;
};

/**
 * A zustand store of plain JSON that belongs to the signed-in parent. It is filled before their
 * first screen shows, saved at each change, and erased only when they sign out on purpose.
 */
export function createUserStore<State extends object>(
  name: string,
  initial: State,
): UserStore<State> {
  const store = create<State>(() => initial);
  let owner: Session | null = null;
  let saving = Promise.resolve();

  onAuthStateChanged((session) => {
    const load = (saved?: string | null): void => {
      owner = null;
      store.setState(saved ? { ...initial, ...(JSON.parse(saved) as State) } : initial, true);
      owner = session;
    };
    load(session?.storage.read(name));
    session?.storage.watch(name, load);
  });

  store.subscribe((state) => {
    if (!owner) return;
    saving = owner.storage.write(name, JSON.stringify(state));
    saving.catch((failure: unknown) => console.warn(`Could not save ${name}`, failure));
  });

  return Object.assign(store, { saved: () => saving });
}
