import Joi from 'joi';

export interface FeedRecall {
  /** Always on www.gov.uk. */
  url: string;
  title: string;
  published_at: Date;
}

const GOV_UK = 'https://www.gov.uk';
const PAGE_SIZE = 1000;
/** Ten times today's list. A feed that claims more is broken. */
const MOST_RECALLS = 40_000;

const pageSchema = Joi.object<{ total: number; results: unknown[] }>({
  total: Joi.number().integer().min(0).max(MOST_RECALLS).required(),
  results: Joi.array().required(),
}).unknown();

const resultSchema = Joi.object<{ title: string; link: string; public_timestamp: Date }>({
  title: Joi.string()
    .replace(/\p{Cc}+/gu, ' ')
    .trim()
    .max(1000)
    .required(),
  link: Joi.string().max(600).required(),
  public_timestamp: Joi.date().iso().required(),
}).unknown();

/** One odd notice must not cost all the others, so it is left out. */
function toRecall(result: unknown): FeedRecall[] {
  const checked = resultSchema.validate(result);
  if (checked.error) return [];
  const { title, link, public_timestamp } = checked.value;
  const url = URL.parse(link, GOV_UK)?.href;
  return url?.startsWith(`${GOV_UK}/`) ? [{ url, title, published_at: public_timestamp }] : [];
}

/** Every product safety notice in GOV.UK's search API. Throws unless it read the whole list. */
export async function fetchRecalls(searchUrl: string, timeoutMs: number): Promise<FeedRecall[]> {
  const recalls: FeedRecall[] = [];
  for (let start = 0, total = 1; start < total;) {
    const url = new URL(searchUrl);
    url.search = new URLSearchParams({
      filter_format: 'product_safety_alert_report_recall',
      order: '-public_timestamp',
      fields: 'title,link,public_timestamp',
      start: String(start),
      count: String(PAGE_SIZE),
    }).toString();
    // The deadline covers the body too.
    const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
    if (!response.ok) throw new Error(`The recalls feed answered ${response.status}`);

    const page = Joi.attempt(await response.json(), pageSchema);
    if (page.results.length === 0 && start < page.total) {
      throw new Error(`The recalls feed ended after ${start} of ${page.total}`);
    }
    recalls.push(...page.results.flatMap(toRecall));
    start += page.results.length;
    total = page.total;
  }
  return recalls;
}
