/** The reasons that the app offers for a report of danger. */
export const dangerReasons = {
  unsafeItem: 'Unsafe or recalled',
  childIdentified: 'A child can be identified',
  threat: 'Rude or threatening',
  childAtRisk: 'Worried about a child’s safety',
} as const;

const DANGER_WORDS =
  /\b(danger\w*|unsafe|safety|safeguard\w*|threat\w*|abus\w*|groom\w*|stalk\w*|harass\w*|violen\w*|sexual\w*|indecent|at risk|harm\w*|hurt\w*|weapon|knife|police)\b/i;

/** The operator is emailed at once about these, so it errs towards yes. */
export function reportsDanger(reason: string): boolean {
  return (
    Object.values(dangerReasons).some((offered) => reason.includes(offered)) ||
    DANGER_WORDS.test(reason)
  );
}
