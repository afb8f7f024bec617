import type * as Phone from './other-tabs';

export const watchOtherTabs: typeof Phone.watchOtherTabs = (listener) => {
  const report = ({ key, newValue }: StorageEvent): void => {
    if (key !== null && newValue !== null) listener(key, newValue);
  };
  window.addEventListener('storage', report);
  return () => window.removeEventListener('storage', report);
};
