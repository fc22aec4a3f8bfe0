import { expect, it } from 'vitest';

import { cleanTranscript } from '../../src/imports/pipeline/clean-transcript.ts';

it.each([
  'Thanks for watching!',
  'Thank you. Thank you.',
  ' you',
  'Please subscribe',
  'Subtitles by the Amara.org community',
  'Untertitel der Amara.org-Community',
  'Untertitelung des ZDF, 2020',
  "Merci d'avoir regardé",
  '¡Gracias por ver el video!',
  'ご視聴ありがとうございました。',
  '시청해주셔서 감사합니다.',
  '[Music]',
  '(upbeat music)',
  '♪ sugar and honey all night long ♪',
  '...',
])('treats %j as no speech', (transcript) => {
  expect(cleanTranscript(transcript)).toBe('');
});

it.each([
  'Add 1.5 cups of milk. Stir.',
  'You will thank you-know-who for this.',
  'Fry the onion (the red one).',
  '卵を2個入れます。混ぜます。',
])('keeps %j', (transcript) => {
  expect(cleanTranscript(transcript)).toBe(transcript);
});

it('keeps the speech before a sign-off', () => {
  expect(cleanTranscript('Add two eggs. Thanks for watching!')).toBe('Add two eggs.');
});

it('collapses a repetition loop', () => {
  expect(cleanTranscript('Stir well. '.repeat(30))).toBe('Stir well.');
});
