import type { BrowserContext, WebSocketRoute } from '@playwright/test';

export type Network = Awaited<ReturnType<typeof controlNetwork>>;

/** Playwright's offline mode leaves WebSockets open, so this closes and refuses them as well. */
export async function controlNetwork(context: BrowserContext) {
  let socketsAllowed = true;
  const socketEnds: WebSocketRoute[] = [];

  await context.routeWebSocket(/./, async (pageEnd) => {
    if (socketsAllowed) socketEnds.push(pageEnd, pageEnd.connectToServer());
    else await pageEnd.close();
  });

  async function cutSockets() {
    socketsAllowed = false;
    // An end whose page has gone is closed already.
    await Promise.allSettled(socketEnds.splice(0).map((end) => end.close()));
  }

  return {
    /** HTTP still works, as behind a proxy that drops WebSockets. */
    cutSockets,
    async cut() {
      await context.setOffline(true);
      await cutSockets();
    },
    async restore() {
      socketsAllowed = true;
      await context.setOffline(false);
    },
  };
}
