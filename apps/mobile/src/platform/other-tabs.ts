/** Reports what another copy of the app writes to `storage`. A phone runs only one copy. */
export const watchOtherTabs: (listener: (key: string, value: string) => void) => () => void =
  () => () =>
    undefined;
