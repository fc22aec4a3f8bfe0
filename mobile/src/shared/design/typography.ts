import type { Language } from '@tamarindo/core';
import type { TextStyle } from 'react-native';

export const FONT_SOURCES = {
  'Nunito-ExtraBold': require('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
  'Pretendard-Regular': require('pretendard/dist/public/static/Pretendard-Regular.otf'),
  'Pretendard-SemiBold': require('pretendard/dist/public/static/Pretendard-SemiBold.otf'),
};

export type FontFaces = Record<'brand' | 'heading' | 'regular' | 'bold', TextStyle>;

const BUNDLED_FACES: FontFaces = {
  brand: { fontFamily: 'Nunito-ExtraBold' },
  heading: { fontFamily: 'Nunito-ExtraBold' },
  regular: { fontFamily: 'Pretendard-Regular' },
  bold: { fontFamily: 'Pretendard-SemiBold' },
};

/** Nunito has no hangul. */
const KOREAN_FACES: FontFaces = { ...BUNDLED_FACES, heading: BUNDLED_FACES.bold };

/** Neither bundled font has kanji or hanzi. */
const SYSTEM_FACES: FontFaces = {
  brand: BUNDLED_FACES.brand,
  heading: { fontWeight: '800' },
  regular: { fontWeight: '400' },
  bold: { fontWeight: '600' },
};

export function getFontFaces(language: Language): FontFaces {
  if (language === 'ja' || language === 'zh') return SYSTEM_FACES;
  return language === 'ko' ? KOREAN_FACES : BUNDLED_FACES;
}

export const TEXT_VARIANTS = {
  brand: { face: 'brand', fontSize: 36, lineHeight: 44 },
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

interface VariantStyle {
  face: keyof FontFaces;
  fontSize: number;
  lineHeight: number;
  maxFontScale?: number;
}
export type TypeScale = Record<TextVariant, VariantStyle>;
export type DeviceSize = 'smallPhone' | 'phone' | 'tablet';

export const TYPE_SCALES: Record<DeviceSize, TypeScale> = {
  smallPhone: {
    ...TEXT_VARIANTS,
    cookStep: { face: 'heading', fontSize: 24, lineHeight: 30 },
    display: { face: 'heading', fontSize: 23, lineHeight: 29 },
    title: { face: 'heading', fontSize: 21, lineHeight: 27 },
    heading: { face: 'heading', fontSize: 18, lineHeight: 24 },
    subheading: { face: 'heading', fontSize: 17, lineHeight: 22 },
    button: { ...TEXT_VARIANTS.button, maxFontScale: 1.5 },
    tile: { face: 'heading', fontSize: 13, lineHeight: 16 },
  },
  phone: TEXT_VARIANTS,
  tablet: {
    ...TEXT_VARIANTS,
    cookStep: { face: 'heading', fontSize: 36, lineHeight: 46 },
    tile: { face: 'heading', fontSize: 16, lineHeight: 21 },
  },
};

export const MAX_FONT_SCALE = 2;
/** For text in a bar or tag of fixed size, which shares its line with controls. */
export const MAX_BAR_FONT_SCALE = 1.3;
const MIN_HEADING_SCALE_LIMIT = 1.4;
const ENLARGED_HEADING_SIZE = 36;

/** As in the system's own text styles, headings grow less than body text, so that words stay whole. */
export function getMaxFontScale(fontSize: number): number {
  const headingScale = Math.max(ENLARGED_HEADING_SIZE / fontSize, MIN_HEADING_SCALE_LIMIT);
  return Math.min(headingScale, MAX_FONT_SCALE);
}
