/** Counts as Postgres does: an emoji is one character, where `length` says two. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

/** Everything is free, so a title that mentions a price earns a warning. */
export function mentionsPrice(title: string): boolean {
  return /£|\bprice\b/i.test(title.replace(/\bfisher[\s\-–]*price\b/gi, ''));
}

/** Lower case without accents or punctuation, for comparing what people type with a name. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}
