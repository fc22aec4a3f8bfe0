/** Joins the facts that are present, as in "30 min · 320 kcal". */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}
