/** Just enough of a browser to sign in: it keeps one cookie and takes one step at a time. */
export function openBrowser(serverUrl: string) {
  let cookie = '';

  async function visit(address: string, form?: Record<string, string>) {
    const url = new URL(address, serverUrl);
    const response = await fetch(url, {
      redirect: 'manual',
      headers: {
        ...(url.origin === serverUrl && { cookie }),
        ...(form && { 'content-type': 'application/x-www-form-urlencoded' }),
      },
      ...(form && { method: 'POST', body: String(new URLSearchParams(form)) }),
    });
    cookie = response.headers.getSetCookie()[0]?.split(';')[0] ?? cookie;
    const { status, headers } = response;
    return { status, headers, next: headers.get('location') ?? '', text: await response.text() };
  }

  /** From the start to the address that Facebook sends the browser back to. */
  const toCallback = async (startUrl: string) => (await visit((await visit(startUrl)).next)).next;

  /** From the callback to the address in the app, tapping Continue if it is offered. */
  async function toApp(callbackUrl: string) {
    const { next } = await visit(callbackUrl);
    if (!next.startsWith('/auth/')) return next;
    const { text } = await visit(next);
    const [, action, state] = /action="(.+?)"[^]*name="state" value="(.+?)"/.exec(text)!;
    return (await visit(action!, { state: state! })).next;
  }

  return { visit, toCallback, toApp };
}
