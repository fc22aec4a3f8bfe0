import { LRUCache } from 'lru-cache';

const CACHE_SIZE = 5000;

/** Caches a look-up by food name. One check asks about each ingredient once for each exclusion. */
export function memoizeByName<Name extends string | readonly string[], Result extends object>(
  lookUp: (name: Name) => Result,
): (name: Name) => Readonly<Result> {
  const cache = new LRUCache<string, Result>({ max: CACHE_SIZE });
  return (name) => {
    const key = JSON.stringify(name);
    const result = cache.get(key) ?? lookUp(name);
    cache.set(key, result);
    return result;
  };
}
