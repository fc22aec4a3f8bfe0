import type { ThemeName } from '@tamarindo/core';

const LIGHT_BASE = {
  danger: '#B3261E',
  dangerTint: '#FDEAE8',
  success: '#1B6E3A',
  successTint: '#E0F5E6',
  warning: '#7A4B00',
  warningTint: '#FEF1CC',
  covers: ['#FFE7C7', '#FFF3B8', '#DDF0D5', '#FFDDD5', '#E6E0F7', '#D8ECF5'],
  onTile: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
  shadow: 'rgba(0, 0, 0, 0.25)',
};

const DARK_BASE = {
  danger: '#FF9C92',
  dangerTint: '#43211E',
  success: '#7FD9A0',
  successTint: '#1B3626',
  warning: '#F5C760',
  warningTint: '#3B2F12',
  covers: ['#4A3520', '#47401A', '#27402A', '#4B2B26', '#363052', '#213C49'],
  onTile: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export type ColorName =
  | 'page'
  | 'panel'
  | 'raised'
  | 'line'
  | 'text'
  | 'muted'
  | 'accent'
  | 'onAccent'
  | 'tint'
  | Exclude<keyof typeof LIGHT_BASE, 'covers'>;

export type Palette = Record<ColorName, string> & {
  /** The backgrounds of the three ways to create a recipe. */
  tiles: [string, string, string];
  /** The backgrounds of illustrated covers. */
  covers: string[];
};

export type ColorScheme = 'light' | 'dark';

export const PALETTES: Record<ThemeName, Record<ColorScheme, Palette>> = {
  warm: {
    light: {
      ...LIGHT_BASE,
      page: '#FFFFFF',
      panel: '#F5F1EC',
      raised: '#FFFFFF',
      line: '#E7E1D9',
      text: '#26201B',
      muted: '#6B6158',
      accent: '#A85223',
      onAccent: '#FFFFFF',
      tint: '#FFF0E0',
      tiles: ['#B4551F', '#37786A', '#6F5C94'],
    },
    dark: {
      ...DARK_BASE,
      page: '#1A1715',
      panel: '#282320',
      raised: '#342E2A',
      line: '#3F3833',
      text: '#F7F2EC',
      muted: '#B8ADA2',
      accent: '#F2A06B',
      onAccent: '#2A1405',
      tint: '#412A1A',
      tiles: ['#9C4A1C', '#2F675B', '#5F4F80'],
    },
  },
  fresh: {
    light: {
      ...LIGHT_BASE,
      page: '#FFFFFF',
      panel: '#EFF5EE',
      raised: '#FFFFFF',
      line: '#DDE7DB',
      text: '#18241B',
      muted: '#566459',
      accent: '#26733D',
      onAccent: '#FFFFFF',
      tint: '#E3F5E4',
      tiles: ['#2B7A43', '#A05A12', '#B23F52'],
    },
    dark: {
      ...DARK_BASE,
      page: '#131915',
      panel: '#1E2821',
      raised: '#29352C',
      line: '#344238',
      text: '#EEF6EF',
      muted: '#A5B7A9',
      accent: '#7BD694',
      onAccent: '#07230F',
      tint: '#1E3B27',
      tiles: ['#25693A', '#8A4E11', '#993748'],
    },
  },
  ocean: {
    light: {
      ...LIGHT_BASE,
      page: '#FFFFFF',
      panel: '#EDF3F8',
      raised: '#FFFFFF',
      line: '#DAE4ED',
      text: '#14212C',
      muted: '#526372',
      accent: '#14659E',
      onAccent: '#FFFFFF',
      tint: '#E0F0FC',
      tiles: ['#1A6AA5', '#117573', '#565AB0'],
    },
    dark: {
      ...DARK_BASE,
      page: '#10171E',
      panel: '#1A252F',
      raised: '#24323F',
      line: '#2F4050',
      text: '#ECF4FA',
      muted: '#A0B3C3',
      accent: '#74C0F5',
      onAccent: '#04202F',
      tint: '#173449',
      tiles: ['#175B8D', '#106563', '#4A4E98'],
    },
  },
  mono: {
    light: {
      ...LIGHT_BASE,
      page: '#FFFFFF',
      panel: '#F2F2F2',
      raised: '#FFFFFF',
      line: '#E2E2E2',
      text: '#161616',
      muted: '#5F5F5F',
      accent: '#161616',
      onAccent: '#FFFFFF',
      tint: '#E9E9E9',
      tiles: ['#1F1F1F', '#454545', '#686868'],
      covers: ['#EDEDED', '#E4E4E4', '#F1F1F1', '#E8E8E8', '#DFDFDF', '#EFEFEF'],
    },
    dark: {
      ...DARK_BASE,
      page: '#121212',
      panel: '#202020',
      raised: '#2C2C2C',
      line: '#383838',
      text: '#F5F5F5',
      muted: '#ADADAD',
      accent: '#F5F5F5',
      onAccent: '#121212',
      tint: '#303030',
      tiles: ['#333333', '#474747', '#5C5C5C'],
      covers: ['#2A2A2A', '#333333', '#262626', '#2F2F2F', '#383838', '#2C2C2C'],
    },
  },
};
