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
  type Placement,
  repeatShape,
  scatterShapes,
  transformShape,
} from './svg.ts';
import { drawBubbles, drawOil, drawSpecks } from './toppings.ts';

const RIM_COLOR = '#5878c4';
const PAN_PLACEMENTS = [
  { x: 0, y: -128 },
  { x: 118, y: 72 },
  { x: -118, y: 72 },
];

function drawBlueberries(count: number, radius: number): string {
  const berry = `<circle r="19" fill="url(#berry)"/>
    <path d="M3 -9l2 5l5 1l-4 3l1 5l-4 -3l-5 2l2 -5l-3 -4l5 0Z" fill="#1e2250"/>`;
  return applyFilter(
    'rounded',
    scatterShapes({ count, radius }, () => berry),
  );
}

function drawCookedPancake(radius: number, placement: Placement): string {
  const pancake = drawBlob(radius, 'url(#pancake)', placement.y, 0.05);
  const browning = `<g opacity="0.3">${drawSpecks(70, 3.5, '#f8d996', radius * 0.85)}</g>`;
  return transformShape(placement, applyFilter('rounded', pancake) + browning);
}

function drawRawPancake(placement: Placement, index: number): string {
  const batter = applyFilter('rounded', drawBlob(112, 'url(#batter)', index, 0.08));
  return transformShape(
    placement,
    batter + drawBubbles(14, '#dcb865', 92) + drawBlueberries(5 + index, 78),
  );
}

function drawStack(): string {
  const syrup = `${drawBlob(122, '#c2600a', 8, 0.5)}
    <path d="M104 0Q128 70 134 120T146 206Q132 232 118 206T100 150Q84 140 80 176T56 178Q50 110 -20 96Z" fill="#c2600a"/>`;
  const mint = repeatShape(
    3,
    (
      index,
    ) => `<g transform="rotate(${index * 62 - 10})"><path d="M0 0Q-32 -36 0 -72Q32 -36 0 0" fill="#4fae48"/>
      <path d="M0 0V-60M0 -22l-10 -12M0 -34l9 -11" stroke="#a5dc7c" stroke-width="2"/></g>`,
  );
  const topping = [
    `<g opacity="0.78">${applyFilter('rounded', syrup)}</g>`,
    applyFilter('rounded', transformShape({ x: 30, y: -40 }, mint)),
    drawBlueberries(15, 128),
    applyFilter(
      'rounded',
      '<rect x="-36" y="-32" width="72" height="62" rx="12" fill="#ffec9e" transform="rotate(-14)"/>',
    ),
    drawSpecks(420, 1.1, '#ffffffcc', 200),
  ];
  return [
    transformShape({ x: 56, y: 76 }, applyFilter('rounded', drawBlob(176, '#d9862a', 9, 0.12))),
    repeatShape(4, (index) =>
      drawCookedPancake(196 - index * 3, { x: 20 - index * 11, y: 44 - index * 24 }),
    ),
    transformShape({ x: -13, y: -28 }, topping.join('')),
    transformShape({ x: -200, y: 130 }, drawBlueberries(6, 50)),
    transformShape({ x: 215, y: -110 }, drawBlueberries(4, 42)),
  ].join('');
}

export function drawPancakeScenes(): string[][] {
  const kitchen = [
    defineRadialGradient('berry', { 0: '#7488d2', 60: '#414d9c', 100: '#272c66' }),
    defineRadialGradient('batter', { 0: '#fff2c8', 85: '#fbe4a4', 100: '#efcb78' }),
    defineRadialGradient('pancake', {
      0: '#d98a32',
      62: '#e29c40',
      82: '#d4822c',
      91: '#f5cd80',
      100: '#fbe3a8',
    }),
    drawTiledWorktop('#f5bfb4', '#fdeee8'),
    drawCheckedCloth('#e9b23c', { x: 240, y: -300, degrees: -16 }),
    applyFilter(
      'shadow',
      drawEmoji('egg', 130, { x: -308, y: -232, degrees: -24 }),
      drawEmoji('egg', 130, { x: -240, y: -470, degrees: 30 }),
      drawEmoji('butter', 210, { x: -170, y: 480, degrees: -8 }),
      drawEmoji('blueberries', 150, { x: -298, y: 250 }),
    ),
    transformShape({ x: 320, y: 215 }, drawBlueberries(5, 56)),
  ].join('');
  const bowl = kitchen + drawBowl(RIM_COLOR);
  const pan = kitchen + drawPan(RIM_COLOR) + drawOil();
  const flour =
    drawSpecks(500, 2, '#ffffff', 250) +
    applyFilter('shadow', applyFilter('lumpy', drawBlob(205, '#fbf3e2', 4, 0.14)));
  const milkAndEggs = [
    defineRadialGradient('yolk', { 0: '#ffd23c', 100: '#f99a0c' }),
    applyFilter('rounded', drawBlob(148, '#fff0c4', 6)),
    applyFilter(
      'rounded',
      '<circle cx="-46" cy="-18" r="46" fill="url(#yolk)"/><circle cx="52" cy="30" r="46" fill="url(#yolk)"/>',
    ),
  ].join('');
  const batter = [
    applyFilter('rounded', drawBlob(244, 'url(#batter)', 3, 0.04)),
    applyFilter(
      'rounded',
      '<path d="M0 0a40 40 0 0 1 70 30a90 90 0 0 1 -175 -25a140 140 0 0 1 275 -10a180 180 0 0 1 -270 170" fill="none" stroke="#fdecb6" stroke-width="22"/>',
    ),
  ].join('');

  return [
    [
      bowl,
      flour,
      drawWoodenSpoon({ x: 60, y: 10, degrees: 24 }),
      transformShape({ x: 56, y: 8 }, applyFilter('rounded', drawBlob(38, '#ffffff'))),
    ],
    [bowl, flour, milkAndEggs],
    [bowl, batter, drawBlueberries(30, 200), drawWoodenSpoon({ x: 130, y: 70, degrees: 24 })],
    [pan, ...PAN_PLACEMENTS.map(drawRawPancake)],
    [
      pan,
      ...PAN_PLACEMENTS.map(
        (placement, index) =>
          drawCookedPancake(114, placement) +
          transformShape(placement, drawBlueberries(4 + index, 70)),
      ),
    ],
    [kitchen, drawPlate(RIM_COLOR), drawStack()],
  ];
}
