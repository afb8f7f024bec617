import type { Mail } from '../../adapters/mailer';

// Anyone can make these go to any address, so they hold nothing that a user typed.

export function confirmationMail(code: string): Omit<Mail, 'to'> {
  return {
    subject: `${code} is your Hand-Me-Down code`,
    text: [
      'Enter this code in Hand-Me-Down, under Profile, to confirm your email address:',
      code,
      'It works for 24 hours. If you didn’t ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

export function resetMail(code: string, publicUrl: string): Omit<Mail, 'to'> {
  const grouped = code.replace(/(.{4})(?=.)/g, '$1-');
  return {
    subject: 'Reset your Hand-Me-Down password',
    text: [
      'To choose a new password, open this link:',
      `${publicUrl}/reset-password?code=${grouped}`,
      `Or enter this code in the app: ${grouped}`,
      'It works once, for an hour. If you didn’t ask for it, your password stays as it is.',
    ].join('\n\n'),
  };
}
