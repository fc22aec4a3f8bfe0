/** Returns a function that calls `compute` on first use, so that an index costs nothing at startup. */
export function computeOnce<Result extends object>(compute: () => Result): () => Result {
  let result: Result | undefined;
  return () => (result ??= compute());
}
