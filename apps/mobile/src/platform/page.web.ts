import type * as Phone from './page';

const appName = document.title;

export const setPageTitle: typeof Phone.setPageTitle = (title) => {
  const full = `${title} – ${appName}`;
  document.title = full;
  return () => {
    if (document.title === full) document.title = appName;
  };
};

let lastFocused: EventTarget | null = null;
document.addEventListener('focusin', ({ target }) => (lastFocused = target));

export const holdFocus: typeof Phone.holdFocus = () => {
  const held = lastFocused;
  return () => {
    // A text field is left alone, since it would bring up a touch screen's keyboard.
    if (!(held instanceof HTMLElement) || held.matches('input, textarea')) return;
    requestAnimationFrame(() => {
      const { activeElement, body } = document;
      const lost = activeElement === body || activeElement?.getClientRects().length === 0;
      if (lost) held.focus({ preventScroll: true });
    });
  };
};
