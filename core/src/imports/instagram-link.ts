export const LINK_PROBLEMS = [
  'no_link',
  'not_https',
  'other_site',
  'profile',
  'story',
  'audio',
  'not_a_post',
] as const;
export type LinkProblem = (typeof LINK_PROBLEMS)[number];

export type InstagramLink =
  | {
      isValid: true;
      /** Canonical and without tracking: every link to one post gives the same URL. */
      url: string;
      /** Null for a share link, whose post is known only after its redirect. */
      postCode: string | null;
    }
  | { isValid: false; problem: LinkProblem };

export const INSTAGRAM_ORIGIN = 'https://www.instagram.com';

// Regular expressions do the parsing, because React Native's URL class is incomplete.
/** A URL, or an Instagram address without a scheme, up to the first character that no URL has. */
const LINK_IN_TEXT =
  /(?:https?:\/\/|(?<![\w.@/-])(?=(?:www\.|m\.)?(?:instagram\.com|instagr\.am)\/))[\w\-.~:/?#@!$&*+,;=%\\]+/gi;
const LINK_PARTS = /^(?:(https?):\/\/)?([^/?#]*)([^?#]*)/i;
const INSTAGRAM_HOST = /^(?:www\.|m\.)?(?:instagram\.com|instagr\.am)$/i;
const TRAILING_PUNCTUATION = /[.,;:!*~]{1,20}$/;
/** Soft hyphens, zero-width characters and direction marks, which chat apps insert into links. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;

const SHARE_PATH = /^\/share\/((?:(?:p|reels?|tv)\/)?(?!(?:p|reels?|tv)$)[\w-]{1,64})$/i;
const POST_PATH =
  /^(?:\/[\w.]{1,30})??\/(?:reels\/videos|reels?|p|tv|video|post)\/(?!(?:videos|audio)(?:\/|$))([\w-]{1,64})(?:\/|$)/i;
const AUDIO_PATH = /^\/reels?\/audio(?:\/|$)/i;
const STORY_PATH = /^\/(?:stories|s)\//i;
const PROFILE_PATH =
  /^\/(?!(?:p|reels?|tv|video|post|share|stories|explore|direct|accounts)(?:\/|$))[\w.]{1,30}(?:\/(?:reels|tagged|saved|profilecard))?$/i;

export function buildPostUrl(postCode: string): string {
  return `${INSTAGRAM_ORIGIN}/reel/${postCode}/`;
}

function refuseLink(problem: LinkProblem): InstagramLink {
  return { isValid: false, problem };
}

function parsePath(path: string): InstagramLink {
  if (AUDIO_PATH.test(path)) return refuseLink('audio');
  if (STORY_PATH.test(path)) return refuseLink('story');

  const sharePath = SHARE_PATH.exec(path)?.[1];
  if (sharePath) {
    return { isValid: true, url: `${INSTAGRAM_ORIGIN}/share/${sharePath}/`, postCode: null };
  }
  const postCode = POST_PATH.exec(path)?.[1];
  if (postCode) return { isValid: true, url: buildPostUrl(postCode), postCode };

  return refuseLink(PROFILE_PATH.test(path) ? 'profile' : 'not_a_post');
}

/** Checks one URL that stands alone. `parseInstagramLink` finds one in text. */
export function parseInstagramUrl(url: string): InstagramLink {
  const [, scheme = 'https', authority = '', path = ''] = LINK_PARTS.exec(url) ?? [];
  // The whole authority must match, so a user name or a port is refused too.
  if (!INSTAGRAM_HOST.test(authority)) return refuseLink('other_site');
  if (scheme.toLowerCase() !== 'https') return refuseLink('not_https');
  const segments = path.replace(TRAILING_PUNCTUATION, '').split('/').filter(Boolean);
  return parsePath(`/${segments.join('/')}`);
}

export function isShareUrl(url: string): boolean {
  const link = parseInstagramUrl(url);
  return link.isValid && link.postCode === null;
}

/** Finds the first link to an Instagram post in pasted or shared text, or says why there is none. */
export function parseInstagramLink(text: string): InstagramLink {
  const links = (text.replace(INVISIBLE_CHARACTERS, '').match(LINK_IN_TEXT) ?? []).map(
    parseInstagramUrl,
  );
  return (
    links.find((link) => link.isValid) ??
    links.find((link) => !link.isValid && link.problem !== 'other_site') ??
    links[0] ??
    refuseLink('no_link')
  );
}
