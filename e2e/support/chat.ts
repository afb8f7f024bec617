import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { Parent } from '.';

export const ask = ({ api }: Parent, item: { id: string }, message?: string) =>
  api.requestItem({ params: { id: item.id }, body: { message } });

export const say = ({ api }: Parent, id: string, body: string) =>
  api.sendMessage({ params: { id }, body: { id: randomUUID(), body } });

/** The app first fetches the profile when its socket is ready, and only then can it be notified. */
export async function socketReady(page: Page) {
  const fetched = () =>
    page.evaluate(() => performance.getEntriesByName(`${location.origin}/me`).length);
  await expect.poll(fetched).toBeGreaterThan(0);
}

/** Priya lists a scooter, and Sam asks for it. */
export async function startChat(signUp: (name: string) => Promise<Parent>) {
  const [priya, sam] = [await signUp('Priya'), await signUp('Sam')];
  const item = await priya.listItem({ title: 'Red scooter' });
  const request = await ask(sam, item);
  const id = request.conversation_id;

  /** What parents typed, as the server holds it. */
  async function typed() {
    const { items } = await priya.api.listMessages({ params: { id } });
    return items.filter(({ kind }) => kind === 'text').map(({ body }) => body);
  }
  return { priya, sam, item, request, id, path: `/chat/${id}`, typed };
}

export const chatLog = (page: Page) => page.getByRole('log', { name: 'Messages' });
export const composer = (page: Page) => page.getByRole('textbox', { name: 'Message', exact: true });
export const clocks = (page: Page) => page.getByRole('img', { name: 'Waiting to send' });
export const banner = (page: Page) => page.getByRole('status').getByRole('button').first();

export async function send(page: Page, text: string) {
  await composer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function openChatWith(page: Page, name: string) {
  await page.getByRole('button', { name: new RegExp(`^${name} `) }).click();
}

/** Presses a button in the open sheet. */
export async function confirm(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
