import type { Food } from '../food.ts';
import { hasAnyTag, MEAT_TAGS } from '../food-tags.ts';

/** For a name whose row describes boneless meat, a fillet or peeled shrimp. */
const BONE_IN_MEAT_SHARE = 0.8;
const SOUP_BONE_SHARE = 0.1;
const GUTTED_FISH_SHARE = 0.6;
const HEAD_ON_SHRIMP_SHARE = 0.5;
const SHELL_ON_SHRIMP_SHARE = 0.85;

function getShrimpShare(name: string): number {
  if (/\b(whole|head[- ]on)\b/i.test(name)) return HEAD_ON_SHRIMP_SHARE;
  return /\b(unpeeled|shell[- ]on)\b/i.test(name) ? SHELL_ON_SHRIMP_SHARE : 1;
}

/** Returns the share of the purchased weight of `food` that is eaten, in the form that `name` gives. */
export function getEdibleShare(
  food: Pick<Food, 'edibleShare' | 'peeledShare' | 'tags'>,
  name: string,
): number {
  const { edibleShare, peeledShare, tags = [] } = food;
  const isMeat = hasAnyTag(tags, MEAT_TAGS);
  if (/\b(boneless|boned|deboned|butterflied|shelled|shucked)\b/i.test(name)) return 1;
  if (isMeat && /^[^,]*(?<!with (the )?)\b(bones|carcass(es)?)\b/i.test(name)) {
    return SOUP_BONE_SHARE;
  }
  if (edibleShare) return edibleShare;
  if (peeledShare && /\b(whole|unpeeled)\b/i.test(name)) return peeledShare;
  if (isMeat && /\b(bone[- ]in|on the bone)\b/i.test(name)) return BONE_IN_MEAT_SHARE;
  if (tags.includes('fish') && /\b(gutted|scaled|cleaned)\b/i.test(name)) return GUTTED_FISH_SHARE;
  if (/\b(shrimp|prawn)s?\b/i.test(name)) return getShrimpShare(name);
  return 1;
}
