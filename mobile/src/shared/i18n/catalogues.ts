import type { Language } from '@tamarindo/core';

import type { Catalogue } from './catalogue';
import * as en from './locales/en';

export const CATALOGUES: Partial<Record<Language, Catalogue>> = { en };
