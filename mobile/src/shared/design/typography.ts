import type { Language } from '@tamarindo/core';
import type { TextStyle } from 'react-native';

export const FONT_SOURCES = {
  'Nunito-ExtraBold': require('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
  'Pretendard-Regular': require('pretendard/dist/public/static/Pretendard-Regular.otf'),
  'Pretendard-SemiBold': require('pretendard/dist/public/static/Pretendard-SemiBold.otf'),
};

export type FontFaces = Record<'heading' | 'regular' | 'bold', TextStyle>;

const BUNDLED_FACES: FontFaces = {
  heading: { fontFamily: 'Nunito-ExtraBold' },
  regular: { fontFamily: 'Pretendard-Regular' },
  bold: { fontFamily: 'Pretendard-SemiBold' },
};

/** Nunito has no hangul. */
const KOREAN_FACES: FontFaces = { ...BUNDLED_FACES, heading: BUNDLED_FACES.bold };

/** Neither bundled font has kanji or hanzi. */
const SYSTEM_FACES: FontFaces = {
  heading: { fontWeight: '800' },
  regular: { fontWeight: '400' },
  bold: { fontWeight: '600' },
};

export function getFontFaces(language: Language): FontFaces {
  if (language === 'ja' || language === 'zh') return SYSTEM_FACES;
  return language === 'ko' ? KOREAN_FACES : BUNDLED_FACES;
}

export const TEXT_VARIANTS = {
  brand: { face: 'heading', fontSize: 36, lineHeight: 44 },
  cookStep: { face: 'heading', fontSize: 28, lineHeight: 36 },
  display: { face: 'heading', fontSize: 26, lineHeight: 32 },
  title: { face: 'heading', fontSize: 24, lineHeight: 30 },
  heading: { face: 'heading', fontSize: 20, lineHeight: 26 },
  subheading: { face: 'heading', fontSize: 18, lineHeight: 23 },
  button: { face: 'heading', fontSize: 16, lineHeight: 21 },
  tile: { face: 'heading', fontSize: 14, lineHeight: 17 },
  body: { face: 'regular', fontSize: 16, lineHeight: 23 },
  callout: { face: 'regular', fontSize: 15, lineHeight: 22 },
  label: { face: 'regular', fontSize: 14, lineHeight: 20 },
  caption: { face: 'regular', fontSize: 13, lineHeight: 18 },
  footnote: { face: 'regular', fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;
