import { icons } from '@iconify-json/fluent-emoji';

const FRAME_WIDTH = 720;
const FRAME_HEIGHT = 1280;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** The origin is the middle of the frame. */
export interface Placement {
  x: number;
  y: number;
  degrees?: number;
  scale?: number;
}

/** Returns a repeatable pseudo-random number from 0 to 1, so that every render is the same. */
export function getNoise(seed: number): number {
  const value = Math.sin(seed * 127.1 + 311.7) * 43758.5453;
  return value - Math.floor(value);
}

export function transformShape({ x, y, degrees = 0, scale = 1 }: Placement, shape: string): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${shape}</g>`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Spreads `count` shapes evenly but irregularly over a disc. */
export function scatterShapes(
  { count, radius }: { count: number; radius: number },
  drawShape: (seed: number) => string,
): string {
  return repeatShape(count, (index) => {
    const seed = count * 31 + radius + index * 7;
    const distance = radius * Math.sqrt((index + getNoise(seed)) / count);
    const angle = count + index * GOLDEN_ANGLE + getNoise(seed + 1) * 0.5;
    const placement = {
      x: distance * Math.cos(angle),
      y: distance * Math.sin(angle),
      degrees: getNoise(seed + 2) * 360,
      scale: 0.8 + getNoise(seed + 3) * 0.4,
    };
    return transformShape(placement, drawShape(seed));
  });
}

/** Draws a rounded, uneven disc. `unevenness` is the share by which its radius varies. */
export function drawBlob(radius: number, fill: string, seed = 1, unevenness = 0.2): string {
  const pointCount = radius > 150 ? 28 : 11;
  const getPoint = (index: number): [number, number] => {
    const angle = (index / pointCount) * 2 * Math.PI;
    const distance = radius * (1 + (getNoise(seed + (index % pointCount)) - 0.5) * unevenness);
    return [distance * Math.cos(angle), distance * Math.sin(angle)];
  };
  const getMidpoint = (index: number): string => {
    const [[startX, startY], [endX, endY]] = [getPoint(index), getPoint(index + 1)];
    return `${(startX + endX) / 2},${(startY + endY) / 2}`;
  };
  const curves = repeatShape(
    pointCount,
    (index) => `Q${getPoint(index + 1)} ${getMidpoint(index + 1)}`,
  );
  return `<path d="M${getMidpoint(0)}${curves}Z" fill="${fill}"/>`;
}

export function drawEmoji(
  name: string,
  size: number,
  placement: Placement = { x: 0, y: 0 },
): string {
  const icon = icons.icons[name];
  if (!icon) throw new Error(`Fluent Emoji has no icon named "${name}"`);
  const centred = transformShape({ x: -size / 2, y: -size / 2, scale: size / 32 }, icon.body);
  return transformShape(placement, centred);
}

export function defineRadialGradient(id: string, colorByPercent: Record<number, string>): string {
  const stops = Object.entries(colorByPercent).map(
    ([percent, color]) => `<stop offset="${percent}%" stop-color="${color}"/>`,
  );
  return `<radialGradient id="${id}" fx="0.42" fy="0.4">${stops.join('')}</radialGradient>`;
}

const LIGHT = '<feDistantLight azimuth="235" elevation="52"/>';

/** Shades the source by the height map named "height", and adds highlights. */
function buildLighting(surfaceScale: number, shine: number): string {
  return `
    <feDiffuseLighting in="height" surfaceScale="${surfaceScale}" diffuseConstant="1.2" lighting-color="#fffaf0">${LIGHT}</feDiffuseLighting>
    <feGaussianBlur stdDeviation="0.8"/>
    <feComposite in2="SourceGraphic" operator="arithmetic" k1="0.55" k3="0.48" result="shaded"/>
    <feSpecularLighting in="height" surfaceScale="${surfaceScale}" specularConstant="${shine}" specularExponent="90">${LIGHT}</feSpecularLighting>
    <feGaussianBlur stdDeviation="0.8"/>
    <feComposite in2="shaded" operator="arithmetic" k2="1" k3="1"/>
    <feComposite in2="SourceAlpha" operator="in"/>`;
}

const FILTERS = {
  blur: '<feGaussianBlur stdDeviation="9"/>',
  shadow:
    '<feDropShadow dx="8" dy="14" stdDeviation="12" flood-color="#2b1400" flood-opacity="0.4"/>',
  /** Makes flat shapes rounded and glossy. */
  rounded: `<feGaussianBlur in="SourceAlpha" stdDeviation="3" result="height"/>${buildLighting(5, 0.5)}
    <feDropShadow dx="1.5" dy="3" stdDeviation="2.2" flood-color="#4a1c00" flood-opacity="0.45"/>`,
  /** Gives a flat shape the lumpy, wet surface of a sauce. */
  lumpy: `<feTurbulence type="fractalNoise" baseFrequency="0.028" numOctaves="2" result="height"/>${buildLighting(13, 0.36)}`,
};

export function applyFilter(name: keyof typeof FILTERS, ...shapes: string[]): string {
  return `<g filter="url(#${name})">${shapes.join('')}</g>`;
}

export function buildSvg(shapes: string[]): string {
  const filters = Object.entries(FILTERS).map(
    ([name, primitives]) =>
      `<filter id="${name}" x="-25%" y="-25%" width="160%" height="160%" color-interpolation-filters="sRGB">${primitives}</filter>`,
  );
  const viewBox = [-FRAME_WIDTH / 2, -FRAME_HEIGHT / 2, FRAME_WIDTH, FRAME_HEIGHT].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${FRAME_WIDTH}" height="${FRAME_HEIGHT}" viewBox="${viewBox}" stroke-linecap="round">
    ${filters.join('')}${shapes.join('')}</svg>`;
}
