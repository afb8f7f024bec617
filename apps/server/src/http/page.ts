import type { RawAnswer } from './handlers';

const MARKUP = Symbol('markup');

/** Markup that is safe to send. Only `html` can make it. */
export interface Html {
  readonly [MARKUP]: string;
}

type Part = string | Html | Html[];

function render(part: Part): string {
  if (typeof part === 'string') return part.replace(/[&<>"']/g, (c) => `&#${c.charCodeAt(0)};`);
  return Array.isArray(part) ? part.map(render).join('') : part[MARKUP];
}

/** Escapes every string put into it, for use as text or inside a quoted attribute. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Html {
  return { [MARKUP]: String.raw({ raw: strings }, ...parts.map(render)) };
}

export const STYLESHEET_PATH = '/pages/style.css';

/** No page runs a script. A form may end in the app, and browsers check its redirects too. */
const POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "form-action 'self' handmedown:",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

interface Page {
  title: string;
  head?: Html;
  body: Html;
  status?: number;
}

/** A whole page in the app's look, headed by its title. */
export function page({ title, head, body, status }: Page): RawAnswer {
  const document = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} – Hand-Me-Down</title>
        <link rel="stylesheet" href="${STYLESHEET_PATH}" />
        ${head ?? ''}
      </head>
      <body>
        <header>Hand-Me-Down</header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
  return {
    status,
    headers: { 'content-security-policy': POLICY, 'x-robots-tag': 'noindex' },
    body: render(document),
  };
}

/** Leads to one of the app's routes, on the web or in the installed app. */
export function waysIn(route: string, label = 'Go to Hand-Me-Down'): Html {
  return html`<div class="actions">
    <a class="button" href="${route}">${label}</a>
    <a class="button plain" href="handmedown:/${route}">Open in the app</a>
  </div>`;
}

export function redirect(location: string, headers: Record<string, string> = {}): RawAnswer {
  return { status: 303, headers: { location, ...headers } };
}
