import { districtLabel, isLiveItem } from '@hand-me-down/contract';
import type { Context } from '../../context';
import type { RawAnswer } from '../../http/handlers';
import { html, page, waysIn } from '../../http/page';
import { viewable } from '../access';

interface Shared {
  title: string;
  /** One line for a preview. Never what the parent wrote, which may say who or where they are. */
  summary: string;
  photoPath?: string;
  /** This page's own path, and the app's route that it leads to. */
  path: string;
  route: string;
}

export function sharePage(
  ctx: Context,
  { title, summary, photoPath, path, route }: Shared,
): RawAnswer {
  const photo = photoPath ? [`/media/${photoPath}`] : [];
  return page({
    title,
    head: html`<meta property="og:type" content="website" />
      <meta property="og:site_name" content="Hand-Me-Down" />
      <meta property="og:title" content="${title}" />
      <meta property="og:description" content="${summary}" />
      <meta property="og:url" content="${ctx.publicUrl() + path}" />
      ${photo.map((url) => html`<meta property="og:image" content="${ctx.publicUrl() + url}" />`)}`,
    body: html`<p class="muted">${summary}</p>
      ${photo.map((url) => html`<img src="${url}" alt="Photo of ${title}" />`)}
      ${waysIn(route, 'See it on Hand-Me-Down')}`,
  });
}

export function gonePage(): RawAnswer {
  return page({
    status: 404,
    title: 'No longer available',
    body: html`<p>This has gone, but parents near you may have something like it.</p>
      ${waysIn('/', 'See what’s nearby')}`,
  });
}

export async function sharedItemPage(ctx: Context, id: string): Promise<RawAnswer> {
  const item = await ctx.db
    .selectFrom('items')
    .select(['title', 'status', 'district_code', 'photo_paths'])
    .where('id', '=', id)
    .where(viewable(null))
    .executeTakeFirst();
  if (!item?.district_code) return gonePage();

  const place = districtLabel(item.district_code);
  return sharePage(ctx, {
    title: item.title,
    summary: isLiveItem(item.status) ? `Free in ${place}` : `No longer available in ${place}`,
    photoPath: item.photo_paths[0],
    path: `/share/${id}`,
    route: `/item/${id}`,
  });
}
