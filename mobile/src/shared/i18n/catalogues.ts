import type { Language } from '@tamarindo/core';

import type { Catalogue } from './catalogue';
import * as de from './locales/de';
import * as en from './locales/en';
import * as es from './locales/es';
import * as fr from './locales/fr';
import * as it from './locales/it';
import * as ja from './locales/ja';
import * as ko from './locales/ko';
import * as pt from './locales/pt';
import * as zh from './locales/zh';

/** English is the source. The other catalogues are model-written translations of it. */
export const CATALOGUES: Record<Language, Catalogue> = { en, es, fr, de, it, pt, ja, ko, zh };
