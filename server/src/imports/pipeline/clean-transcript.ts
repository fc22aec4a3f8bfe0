/** "[Music]", "(upbeat music)" and lyrics between note signs. */
const SOUND_ANNOTATIONS =
  /\[[^\]]*\]|[(（][^)）]*(m[uú]si[ckq]|applause|音楽|음악|音乐)[^)）]*[)）]|[♪♫🎵🎶][^♪♫🎵🎶]*[♪♫🎵🎶]/giu;
const SENTENCE_BOUNDARY = /(?<=[.!?])(?=\s)|(?<=[。！？])/u;

/** Speech recognisers learn from subtitles, and write their sign-offs and credits over music. */
// prettier-ignore
const HALLUCINATED_PHRASES = [
  'you', 'bye( bye)?', 'music', 'thank(s| you)( (so|very) much)?( for (watching|listening))?',
  '(please |dont forget to )?(like and )?subscribe( to (my|the|our) channel)?',
  'see you (next time|in the next video)', '(subtitles|captions|transcribed) by .*', '.*amaraorg.*',
  '(muchas )?gracias( por ver( el v[ií]deo)?)?', 'suscríbete( al canal)?',
  'merci( davoir regardé( cette vidéo)?)?', 'soustitr(es|age) .*',
  '(vielen dank|danke)( fürs zuschauen)?', 'untertitel(ung)? .*',
  'grazie( per (la visione|aver guardato( il video)?))?', 'sottotitoli .*',
  'obrigad[oa]( por assistir)?', 'legendas? (pela|por) .*',
  'ご視聴ありがとうございま(した|す)', '(시청해 ?주셔서 )?감사합니다', '(谢谢|感谢|謝謝)(大家)?(观看|觀看|收看)',
];
const HALLUCINATED_SENTENCE = new RegExp(`^(${HALLUCINATED_PHRASES.join('|')})$`, 'u');

function foldSentence(sentence: string): string {
  return sentence
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\s]/gu, '')
    .trim();
}

/** Drops sound annotations, hallucinated sentences and repetition loops. May return ''. */
export function cleanTranscript(transcript: string): string {
  const sentences = transcript.replace(SOUND_ANNOTATIONS, ' ').split(SENTENCE_BOUNDARY);
  return sentences
    .filter((sentence, index) => {
      const words = foldSentence(sentence);
      const isRepetition = words === foldSentence(sentences[index - 1] ?? '');
      return words !== '' && !isRepetition && !HALLUCINATED_SENTENCE.test(words);
    })
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}
