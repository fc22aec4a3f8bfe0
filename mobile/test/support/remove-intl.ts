// Hermes lacks these parts of Intl, so the app must not depend on Node having them.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'Locale',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
