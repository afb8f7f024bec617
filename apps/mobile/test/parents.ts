import { createClient, type Body } from '@hand-me-down/contract';
import { serverAddress as baseUrl } from '@/platform/server-address';
import { realFetch } from './device';

export type Parent = Awaited<ReturnType<typeof signUp>>;

/** One red pixel. */
export const picture = {
  type: 'image/png',
  bytes: Uint8Array.from(
    atob(
      'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
    ),
    (byte) => byte.charCodeAt(0),
  ),
};

/** Tests share one server, so a name that is searched for needs this to stay apart. */
export const unique = () => crypto.randomUUID().slice(0, 8);

/** A parent on another phone, who acts through the real client. */
export async function signUp(name: string, district_code = 'LS6') {
  const email = `parent-${unique()}@example.com`;
  const password = 'purple wellies in puddles';
  const { token } = await createClient({ baseUrl, fetch: realFetch }).signUp({
    body: { display_name: name, email, password },
  });
  const api = createClient({ baseUrl, fetch: realFetch, getToken: () => token });
  const profile = await api.updateMe({ body: { district_code } });

  async function listItem(details: Partial<Body<'publishItem'>> = {}) {
    const id = crypto.randomUUID();
    const { path } = await api.uploadItemPhoto({ params: { id, n: 1 }, picture });
    return api.publishItem({ body: { id, title: 'Red scooter', photo_paths: [path], ...details } });
  }

  const request = (itemId: string, message?: string) =>
    api.requestItem({ params: { id: itemId }, body: { message } });

  const say = (conversationId: string, body: string) =>
    api.sendMessage({ params: { id: conversationId }, body: { id: crypto.randomUUID(), body } });

  return { id: profile.id, email, password, token, profile, api, listItem, request, say };
}
