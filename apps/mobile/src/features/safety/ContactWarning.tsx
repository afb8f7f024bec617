import { contactDetailIn } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { Notice } from '@/ui';

/** Goes under any field that strangers will read. It never stops a form from being sent. */
export function ContactWarning({ text }: { text: string }): ReactElement | null {
  const detail = contactDetailIn(text);
  if (!detail) return null;
  return (
    <Notice
      icon="eye-outline"
      message={`That looks like a ${detail}. Anyone can read this, so it’s safer to share it in chat.`}
    />
  );
}
