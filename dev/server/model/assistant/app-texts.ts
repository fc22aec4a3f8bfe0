import { prompts as de } from '../../../../mobile/src/shared/i18n/locales/de/prompts.ts';
import { prompts as en } from '../../../../mobile/src/shared/i18n/locales/en/prompts.ts';
import { prompts as es } from '../../../../mobile/src/shared/i18n/locales/es/prompts.ts';
import { prompts as fr } from '../../../../mobile/src/shared/i18n/locales/fr/prompts.ts';
import { prompts as it } from '../../../../mobile/src/shared/i18n/locales/it/prompts.ts';
import { prompts as ja } from '../../../../mobile/src/shared/i18n/locales/ja/prompts.ts';
import { prompts as ko } from '../../../../mobile/src/shared/i18n/locales/ko/prompts.ts';
import { prompts as pt } from '../../../../mobile/src/shared/i18n/locales/pt/prompts.ts';
import { prompts as zh } from '../../../../mobile/src/shared/i18n/locales/zh/prompts.ts';

function listTexts({ ideas, suggestions }: typeof en): Record<string, string> {
  return { ...ideas, ...suggestions };
}

function foldText(text: string): string {
  return text.normalize('NFKC').toLowerCase().trim();
}

const ENGLISH_BY_TEXT = new Map(
  [de, es, fr, it, ja, ko, pt, zh].flatMap((prompts) =>
    Object.entries(listTexts(prompts)).map(([key, text]) => [foldText(text), listTexts(en)[key]]),
  ),
);

/** Returns `text` in lower case, and in English if it is one of the app's ideas or suggestions. */
export function translateAppText(text: string): string {
  return foldText(ENGLISH_BY_TEXT.get(foldText(text)) ?? text);
}
