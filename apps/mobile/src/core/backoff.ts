/** The wait before attempt `attempt + 1`. Jitter keeps every phone from returning at once. */
export function backoffMs(attempt: number, ceilingMs: number): number {
  return Math.min(ceilingMs, 1000 * 2 ** attempt) * (0.5 + Math.random() / 2);
}
