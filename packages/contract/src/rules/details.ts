/** Best first. */
export const conditionLabels = { like_new: 'Like new', good: 'Good', worn: 'Well loved' } as const;

export type Condition = keyof typeof conditionLabels;

export const conditions = Object.keys(conditionLabels) as Condition[];

/** UK sizes as printed in the shoe: 0 to 13½. Older children's start again at 1. */
export const shoeSizes: readonly number[] = Array.from({ length: 28 }, (_, halves) => halves / 2);

/** "Size 9" or "Size 9½". */
export function shoeSizeLabel(size: number): string {
  return `Size ${String(size).replace('.5', '½')}`;
}
