import { randomUUID } from 'node:crypto';
import { createClient, type Body } from '@hand-me-down/contract';
import { picture } from './picture';

export type Account = Awaited<ReturnType<typeof createAccount>>;

type Listing = Partial<Omit<Body<'publishItem'>, 'id' | 'photo_paths'>> & {
  photos?: number;
  photo?: Awaited<ReturnType<typeof picture>>;
};

/** Signs up through the real client. A null district leaves Location setup to be done. */
export async function createAccount(baseUrl: string, name: string, district: string | null) {
  const email = `parent-${randomUUID().slice(0, 8)}@example.com`;
  const password = 'purple wellies in puddles';
  const signedUp = await createClient({ baseUrl }).signUp({
    body: { display_name: name, email, password },
  });
  const { token } = signedUp;
  const api = createClient({ baseUrl, getToken: () => token });
  const profile = district
    ? await api.updateMe({ body: { district_code: district } })
    : signedUp.profile;

  async function listItem({ photos = 1, photo, title = 'Red scooter', ...details }: Listing = {}) {
    const id = randomUUID();
    const photo_paths = [];
    for (let n = 1; n <= photos; n++) {
      const { buffer: bytes, mimeType: type } = photo ?? (await picture());
      const { path } = await api.uploadItemPhoto({ params: { id, n }, picture: { bytes, type } });
      photo_paths.push(path);
    }
    return api.publishItem({ body: { id, title, photo_paths, ...details } });
  }

  return { id: profile.id, name, email, password, token, profile, api, listItem };
}
