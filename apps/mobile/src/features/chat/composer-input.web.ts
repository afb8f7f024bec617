import type { TextInputProps, TextStyle } from 'react-native';

/** Grows with its text. With a real keyboard, Enter sends and Shift+Enter starts a new line. */
export const composerInput = (send: () => void): TextInputProps => ({
  rows: 1,
  style: { fieldSizing: 'content' } as TextStyle,
  onKeyPress: (event) => {
    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing || !matchMedia('(pointer: fine)').matches)
      return;
    event.preventDefault();
    send();
  },
});
