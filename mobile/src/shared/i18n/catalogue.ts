import type * as english from './locales/en';

type EnglishCatalogue = typeof english;
type SingularKey = `${string}_one`;

/** The shape of `Texts` in another language. Japanese, Korean and Chinese have no singular forms. */
type Translation<Texts> = {
  [Key in Exclude<keyof Texts, SingularKey>]: Texts[Key] extends string
    ? string
    : Translation<Texts[Key]>;
} & { [Key in Extract<keyof Texts, SingularKey>]?: string };

export type Catalogue = Translation<EnglishCatalogue>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishCatalogue };
  }
}
