const SPACED_LETTERS = /(?<![a-z\d'’])(?:[a-z\d][ .\-_*]){2,}[a-z\d](?![a-z\d'’])/gi;

/** Reads "p a y" and "p.a.y" as "pay". `respace` may put back the gaps between words. */
export function joinSpacedLetters(text: string, respace = (run: string): string => run): string {
  return text.replace(SPACED_LETTERS, (run) => respace(run.replace(/[ .\-_*]/g, '')));
}
