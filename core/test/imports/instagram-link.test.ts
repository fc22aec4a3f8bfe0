import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseInstagramLink } from '../../src/index.ts';

const ORIGIN = 'https://www.instagram.com';
const CODE = '-C8x_Yz12Ab';
const EXPECTED_POST = { isValid: true, url: `${ORIGIN}/reel/${CODE}/`, postCode: CODE };

describe('parseInstagramLink', () => {
  it.each([
    `/reel/${CODE}`,
    `/reels/${CODE}/`,
    `/p/${CODE}`,
    `/tv/${CODE}`,
    `/some.cook/reel/${CODE}/`,
    `/some.cook/p/${CODE}`,
    `/reels/videos/${CODE}`,
    `/video/${CODE}`,
    `/post/${CODE}`,
    `/p/${CODE}/embed/captioned/`,
    `/reel/${CODE}/?igsh=MWQ1ZGUxMzBkMA==`,
    `/reel/${CODE}?stkn=abc`,
    `/p/${CODE}/?img_index=2#comments`,
  ])('gives the canonical URL for the path %s', (path) => {
    expect(parseInstagramLink(ORIGIN + path)).toEqual(EXPECTED_POST);
  });

  it.each([
    'https://instagram.com',
    'https://m.instagram.com',
    'https://instagr.am',
    'HTTPS://WWW.Instagram.COM',
    'www.instagram.com',
    'instagram.com',
  ])('accepts the origin %s', (origin) => {
    expect(parseInstagramLink(`${origin}/reel/${CODE}/`)).toEqual(EXPECTED_POST);
  });

  it.each([
    `  ${ORIGIN}/reel/${CODE}/ \n`,
    `\n${ORIGIN}/reel/${CODE}\r\nSent from my phone`,
    `Look at this! ${ORIGIN}/reel/${CODE}/?igsh=x 😍`,
    `Try ${ORIGIN}/reel/${CODE}.`,
    `Try ${ORIGIN}/reel/${CODE}/.`,
    `(${ORIGIN}/reel/${CODE})`,
    `"${ORIGIN}/reel/${CODE}", she said`,
    `これ見て${ORIGIN}/reel/${CODE}。美味しそう`,
    `\u200e${ORIGIN}/reel/\u200b${CODE}😍`,
    `From https://example.com/blog and ${ORIGIN}/some.cook/: ${ORIGIN}/reel/${CODE}/`,
  ])('finds the link in %j', (text) => {
    expect(parseInstagramLink(text)).toEqual(EXPECTED_POST);
  });

  it.each(['/share/reel/AAA', '/share/p/AAA', '/share/AAA'])(
    'accepts the share link %s without a post code',
    (path) => {
      expect(parseInstagramLink(`${ORIGIN}${path}?igsh=x`)).toEqual({
        isValid: true,
        url: `${ORIGIN}${path}/`,
        postCode: null,
      });
    },
  );

  it.each([
    ['', 'no_link'],
    ['creamy tomato pasta', 'no_link'],
    ['notinstagram.com/reel/C', 'no_link'],
    ['ftp://www.instagram.com/reel/C', 'no_link'],
    ['http://www.instagram.com/reel/C', 'not_https'],
    ['https://example.com/reel/C', 'other_site'],
    ['https://instagram.com.example.org/reel/C', 'other_site'],
    ['https://example.org/https://www.instagram.com/reel/C', 'other_site'],
    ['https://example.org\\@www.instagram.com/reel/C', 'other_site'],
    ['https://cook@www.instagram.com/reel/C', 'other_site'],
    ['https://www.instagram.com@example.org/reel/C', 'other_site'],
    ['https://www.instagram.com:8443/reel/C', 'other_site'],
    [`${ORIGIN}/reels/audio/123/`, 'audio'],
    [`${ORIGIN}/some.cook/reels`, 'profile'],
    [`${ORIGIN}/some.cook/`, 'profile'],
    [`https://example.com and ${ORIGIN}/some.cook?igsh=x`, 'profile'],
    [`${ORIGIN}/stories/some.cook/1/`, 'story'],
    [ORIGIN, 'not_a_post'],
    [`${ORIGIN}/reel/`, 'not_a_post'],
    [`${ORIGIN}/reels/videos/`, 'not_a_post'],
    [`${ORIGIN}/share/reel/`, 'not_a_post'],
    [`${ORIGIN}/explore/tags/pasta/`, 'not_a_post'],
    [`${ORIGIN}/reel/C%2F..`, 'not_a_post'],
    [`${ORIGIN}/reel/${'C'.repeat(65)}`, 'not_a_post'],
  ])('refuses %j as %s', (text, problem) => {
    expect(parseInstagramLink(text)).toEqual({ isValid: false, problem });
  });

  it('parses its own canonical URL to the same link', () => {
    const segmentArbitrary = fc.constantFrom(
      'reel',
      'reels',
      'p',
      'share',
      'videos',
      'audio',
      CODE,
    );
    fc.assert(
      fc.property(fc.array(segmentArbitrary, { minLength: 2, maxLength: 4 }), (segments) => {
        const link = parseInstagramLink(`${ORIGIN}/${segments.join('/')}`);
        fc.pre(link.isValid);
        expect(parseInstagramLink(link.url)).toEqual(link);
      }),
      { numRuns: 2000 },
    );
  });
});
