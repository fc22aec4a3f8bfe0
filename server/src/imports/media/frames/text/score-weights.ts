/**
 * A span's score is a weighted sum of its measures: roughly the log-odds that it is text.
 * All weights but `persistence` are rounded from a logistic regression on synthetic reels.
 */
export const SCORE_WEIGHTS = {
  intercept: -25.7,

  // Text is large, and wider than it is high.
  log2EdgeCount: 0.75,
  log2EdgesPerRow: 1,

  // Text is drawn in strong strokes, with space between them.
  log2Contrast: 2.6,
  strokeShare: 5.3,
  thinStrokeShare: 4,
  edgesPerCell: -0.34,

  // Text has one steady colour. Spread and flicker are relative to the contrast.
  purity: 2.8,
  levelSpread: -37,
  flicker: -17,

  // Text comes and goes at once, alone, and once. A scene changes at a cut, drifts away, or comes
  // back after a hand has passed.
  cutShare: -3.7,
  matchPastSpan: -2.2,
  repeats: -3.5,

  // A translucent watermark changes level with the scene behind it, but its outline stays.
  persistence: -25,

  // Chroma is smooth, so that scenes resemble text more often than they do in luma.
  isChroma: -4,
} as const;
