import {
  drawBowl,
  drawCheckedCloth,
  drawPan,
  drawPlate,
  drawTiledWorktop,
  drawWoodenSpoon,
} from './kitchen.ts';
import {
  applyFilter,
  defineRadialGradient,
  drawBlob,
  drawEmoji,
  getNoise,
  type Placement,
  repeatShape,
  scatterShapes,
  transformShape,
} from './svg.ts';
import { drawBubbles, drawOil, drawParsley, drawSpecks } from './toppings.ts';

const RIM_COLOR = '#d9503a';

function drawStrand(path: string): string {
  return `<g fill="none"><path d="${path}" stroke="#b9812a" stroke-width="12" opacity="0.7"/>
    <path d="${path}" stroke="#f5cf72" stroke-width="9"/><path d="${path}" stroke="#fdeab0" stroke-width="3"/></g>`;
}

/** Draws spaghetti as arcs around the middle. A larger `spread` gives a looser tangle. */
function drawNest(radius: number, spread: number, count: number): string {
  return scatterShapes({ count, radius: spread }, (seed) => {
    const arcRadius = (radius - spread) * (0.12 + 0.78 * Math.sqrt(getNoise(seed + 5)));
    return drawStrand(`M${-arcRadius} 0A${arcRadius} ${arcRadius * 0.92} 0 0 1 ${arcRadius} 0`);
  });
}

function drawPrawns(count: number, radius: number): string {
  const segments = repeatShape(7, (index) => {
    const segment = `<ellipse cx="30" rx="${9 + index * 1.9}" ry="${13 + index * 0.9}" fill="url(#prawn)"/>`;
    return transformShape({ x: 0, y: 0, degrees: index * 34 }, segment);
  });
  const tail = '<path d="M31 -4Q42 -26 32 -42L22 -28L6 -32Q10 -12 31 -4" fill="#e8502a"/>';
  return applyFilter(
    'rounded',
    scatterShapes({ count, radius }, () =>
      transformShape({ x: 0, y: 0, scale: 1.2 }, tail + segments),
    ),
  );
}

function drawTomatoHalves(count: number, radius: number): string {
  const half = `<circle r="25" fill="#e02f1c"/><circle r="19" fill="#f4623a"/>
    ${drawSpecks(9, 2, '#ffd66e', 15)}<path d="M0 -19V19" stroke="#ea4226" stroke-width="6"/>`;
  return applyFilter(
    'rounded',
    scatterShapes({ count, radius }, () => half),
  );
}

function drawLemonSlice(placement: Placement): string {
  const segments = repeatShape(
    9,
    (index) =>
      `<path d="M6 0L47 -15Q52 0 47 15Z" fill="#fbdf52" transform="rotate(${index * 40})"/>`,
  );
  const slice = `<circle r="61" fill="#f7cb1c"/><circle r="55" fill="#fffbe0"/>${segments}`;
  return applyFilter('rounded', transformShape(placement, slice));
}

export function drawSpaghettiScenes(): string[][] {
  const kitchen = [
    defineRadialGradient('prawn', { 0: '#ffe6d2', 60: '#ffab7a', 100: '#ee6a36' }),
    drawTiledWorktop('#2a8088', '#bfe0dc'),
    drawCheckedCloth('#d9503a', { x: -250, y: -290, degrees: 24 }),
    applyFilter(
      'shadow',
      drawEmoji('lemon', 170, { x: 305, y: -245, degrees: 10 }),
      drawEmoji('garlic', 130, { x: -312, y: 228, degrees: -20 }),
      drawEmoji('herb', 220, { x: -190, y: 460, degrees: 30 }),
      drawEmoji('hot-pepper', 140, { x: 200, y: -500 }),
      drawEmoji('tomato', 84, { x: 325, y: 200 }),
      drawEmoji('tomato', 84, { x: 60, y: 450, degrees: 30 }),
    ),
  ].join('');
  const garlicSlices = scatterShapes(
    { count: 34, radius: 205 },
    () =>
      '<path d="M-20 0Q0 -22 22 0Q0 18 -20 0" fill="#fdf0c4" stroke="#e2ac50" stroke-width="3"/>',
  );
  const pan =
    kitchen +
    drawPan(RIM_COLOR) +
    drawOil() +
    applyFilter('rounded', garlicSlices) +
    drawSpecks(70, 3.4, '#d6301a');
  const water = applyFilter('lumpy', '<circle r="256" fill="#cfe6e4"/>');
  const nest = applyFilter('shadow', drawBlob(205, '#d9a544'), drawNest(262, 50, 190));

  return [
    [kitchen, drawBowl(RIM_COLOR), water, drawNest(250, 110, 70), drawBubbles(90, '#ffffff', 240)],
    [pan, drawWoodenSpoon({ x: 100, y: 40, degrees: -20 })],
    [pan, drawTomatoHalves(17, 215), drawPrawns(9, 200)],
    [
      pan,
      drawNest(268, 120, 190),
      drawTomatoHalves(11, 215),
      drawPrawns(8, 190),
      drawWoodenSpoon({ x: -140, y: 60, degrees: 170 }),
    ],
    [
      kitchen,
      drawPlate('#2a6f98'),
      nest,
      drawLemonSlice({ x: 205, y: 130 }),
      drawLemonSlice({ x: 150, y: 190, degrees: 15 }),
      drawTomatoHalves(10, 205),
      drawPrawns(6, 180),
      drawSpecks(60, 2.6, '#c92a14', 205),
      drawSpecks(80, 3.2, '#3f9b35', 235),
      drawParsley(9, 195),
    ],
  ];
}
