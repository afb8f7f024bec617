let path: string | null = null;

/** The link that a parent arrived by, kept while they sign in. */
export const waitingLink = {
  read: (): string | null => path,
  keep(next: string | null): void {
    path = next;
  },
};
