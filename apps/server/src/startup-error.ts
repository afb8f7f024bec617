/** A problem that the operator can put right, so it is shown as a plain line without a stack. */
export class StartupError extends Error {}

export function exitWith(failure: unknown): never {
  console.error(failure instanceof StartupError ? failure.message : failure);
  process.exit(1);
}
