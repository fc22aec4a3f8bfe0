/**
 * A span's score is `BASE_SCORE` plus the weighted sum of its features: roughly the log-odds that it
 * is text. The weights are the mean of two logistic regressions; see docs/frame-selection.md.
 */
export const BASE_SCORE = -26.8;

const WEIGHTS = {
  // Text is large, and wider than it is high.
  log2EdgeCount: 0.78,
  log2EdgesPerRow: 2.3,

  // Text is drawn in strong, thin strokes that run both ways. A rim or a knife runs one way.
  log2Contrast: 1.75,
  log2StrokeWidth: -7.6,
  minorOrientationShare: 35,

  // Text has one colour. The spread is relative to the contrast.
  purity: 6.2,
  levelSpread: -15.5,

  // Text comes and goes alone, at once, and once. A scene changes over a wide area or at a cut,
  // drifts away, or comes back after a hand has passed.
  isolation: 9.5,
  cutShare: -7.9,
  matchPastSpan: -3,
  repeats: -5.4,

  // A translucent watermark changes level with the scene behind it, but its outline stays.
  persistence: -31,

  // A few edges of a visible text's own colour, within its line, are a changed character.
  isWithinText: 5.7,

  // Chroma is smooth, so that scenes resemble text more often than they do in luma.
  isChroma: -1.3,
} as const;

type FeatureName = keyof typeof WEIGHTS;

/** A region, its context and its track each supply some of the features. */
export type Features = Partial<Record<FeatureName, number>>;

export function scoreFeatures(features: Features): number {
  const names = Object.keys(features) as FeatureName[];
  return names.reduce((score, name) => score + WEIGHTS[name] * (features[name] ?? 0), 0);
}
