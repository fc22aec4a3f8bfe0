import { splitIntoWords } from '../names/split-into-words.ts';
import { listNames, type NameGroup } from '../vocabulary/name-group.ts';
import { computeOnce } from './compute-once.ts';

const MAX_WORDS_PER_NAME = 6;

type NameMatcher<Group> = (words: readonly string[]) => { group: Group; wordCount: number } | null;

/** Keys have no spaces, so "sea bream" and "seabream" are one name. */
function listKeys(group: NameGroup): string[] {
  // Splitting a whole group at once is much faster than splitting each name.
  return splitIntoWords(listNames(group).join(',')).join('').split(',');
}

/** Returns a function that finds the longest name of `groups` that its `words` start with. */
export function createNameMatcher<Group extends NameGroup>(
  groups: readonly Group[],
): NameMatcher<Group> {
  const getGroupsByKey = computeOnce(
    () => new Map(groups.flatMap((group) => listKeys(group).map((key) => [key, group] as const))),
  );
  return (words) => {
    for (let wordCount = Math.min(words.length, MAX_WORDS_PER_NAME); wordCount > 0; wordCount--) {
      const group = getGroupsByKey().get(words.slice(0, wordCount).join(''));
      if (group) return { group, wordCount };
    }
    return null;
  };
}
