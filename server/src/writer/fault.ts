/**
 * - `invalid`: the reply cannot be stored.
 * - `wish`: the recipe breaks a diet or an exclusion.
 * - `minor`: worth the repair round, but the recipe is accepted if the fault remains.
 */
type Severity = 'invalid' | 'wish' | 'minor';

export interface Fault {
  severity: Severity;
  /** Identifies the check in logs and benchmarks. */
  code: string;
  /** Tells the model what to correct. It quotes the recipe, so it must not be logged. */
  message: string;
}

export function createFault(severity: Severity, code: string, message: string): Fault {
  return { severity, code, message };
}
