import type { ServerLimits } from '../limits.ts';
import { ApiError } from './api-error.ts';
import type { Router } from './router.ts';

/** Returns the index of the quote that closes the string at `startIndex`, or the end of `json`. */
function findStringEnd(json: string, startIndex: number): number {
  let index = startIndex + 1;
  while (index < json.length && json[index] !== '"') index += json[index] === '\\' ? 2 : 1;
  return index;
}

/** Returns the limit that `json` exceeds. It scans the text, which costs far less than parsing it. */
function findExceededLimit(json: string, limits: ServerLimits): string | null {
  let depth = 0;
  let valueCount = 1;

  for (let index = 0; index < json.length; index++) {
    switch (json[index]) {
      case '"':
        index = findStringEnd(json, index);
        break;
      case '[':
      case '{':
        depth++;
        valueCount++;
        break;
      case ']':
      case '}':
        depth--;
        break;
      case ',':
        valueCount++;
        break;
    }
    if (depth > limits.bodyDepth) return `${limits.bodyDepth} levels of nesting`;
    if (valueCount > limits.bodyValueCount) return `${limits.bodyValueCount} values`;
  }
  return null;
}

/** Accepts only JSON bodies, and refuses those whose shape would make parsing slow. */
export function registerJsonParser(router: Router, limits: ServerLimits): void {
  const parseJson = router.getDefaultJsonParser('error', 'error');
  router.removeAllContentTypeParsers();
  router.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => {
      // Many HTTP clients send the content type with a DELETE that has no body.
      if (json === '') return done(null, undefined);
      const limit = findExceededLimit(json, limits);
      if (limit === null) return parseJson(request, json, done);
      return done(new ApiError('invalid_request', `The body exceeds the limit of ${limit}`));
    },
  );
}
