import { createClient, Refusal } from '@hand-me-down/contract';
import { secrets } from '@/platform/secrets';
import { serverAddress } from '@/platform/server-address';

// A session that was signed out offline lives on at the server, and would go on getting pushes. So its
// token is kept until the server has heard.

const KEY = 'signed-out-tokens';

async function waitingTokens(): Promise<string[]> {
  return JSON.parse((await secrets.read(KEY)) ?? '[]') as string[];
}

export async function revokeLater(token: string): Promise<void> {
  await secrets.write(KEY, JSON.stringify([...(await waitingTokens()), token]));
}

/** Whatever fails waits for the next time that the app is online. */
export async function revokeWaiting(): Promise<void> {
  for (const token of await waitingTokens()) {
    const ended = await createClient({ baseUrl: serverAddress, getToken: () => token })
      .signOut()
      .then(
        () => true,
        (failure: unknown) => failure instanceof Refusal && failure.code === 'unauthenticated',
      );
    if (!ended) return;
    const rest = (await waitingTokens()).filter((other) => other !== token);
    await (rest.length > 0 ? secrets.write(KEY, JSON.stringify(rest)) : secrets.remove(KEY));
  }
}
