import { buildPostUrl } from '@tamarindo/core';

const DESCRIPTION_BY_POST_CODE = {
  Narrated: 'A narrated reel',
  MusicOnly: 'Music and on-screen text only',
  Caption: 'The recipe is in the caption',
  Private: 'Fails: a private post',
  Removed: 'Fails: a removed post',
  TooLong: 'Fails: longer than ten minutes',
  NoRecipe: 'Fails: no recipe in the post',
  RateLimited: 'Fails: Instagram limits the server',
  Restricted: 'Fails: an age-restricted post',
  DownloadFailed: 'Fails: the download breaks off',
};
export type SamplePostCode = keyof typeof DESCRIPTION_BY_POST_CODE;

export const SAMPLE_LINKS: { url: string; description: string }[] = Object.entries(
  DESCRIPTION_BY_POST_CODE,
).map(([postCode, description]) => ({ url: buildPostUrl(postCode), description }));
