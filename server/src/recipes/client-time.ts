/** Counts a future time as now, so that a phone with a fast clock cannot win every conflict. */
export function clampToNow(timestamp: string | undefined): Date {
  return timestamp === undefined
    ? new Date()
    : new Date(Math.min(Date.parse(timestamp), Date.now()));
}
