import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import type { Settings } from '../settings';

/** Plain text only, so that nothing a parent typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

const SMTP_TIMEOUT_MS = 20_000;

function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}

function folderMailer(folder: string, from: string, log: Logger): Mailer {
  const transport = createTransport({ streamTransport: true, buffer: true });
  return {
    async send(mail) {
      const { message } = await transport.sendMail({ ...mail, from });
      const file = path.join(folder, `${Date.now()}-${randomUUID()}`);
      await mkdir(folder, { recursive: true, mode: 0o700 });
      // Renamed into place, so that whoever watches the folder never reads half a mail.
      await writeFile(`${file}.part`, message);
      await rename(`${file}.part`, `${file}.eml`);
      log.info(`No SMTP_URL is set, so a mail was written to ${file}.eml`);
    },
  };
}

export function createMailer(settings: Settings, log: Logger): Mailer | null {
  if (settings.SMTP_URL) return smtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  if (!settings.production) {
    return folderMailer(path.join(settings.DATA_DIR, 'mail'), settings.MAIL_FROM, log);
  }
  log.warn('No SMTP_URL is set, so parents cannot confirm an address or reset a password');
  return null;
}
