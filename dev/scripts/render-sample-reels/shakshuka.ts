import { drawCheckedCloth, drawPan, drawWoodenSpoon, drawWoodenWorktop } from './kitchen.ts';
import {
  applyFilter,
  defineRadialGradient,
  drawBlob,
  drawEmoji,
  type Placement,
  transformShape,
} from './svg.ts';
import { drawBubbles, drawDice, drawOil, drawParsley, drawSpecks } from './toppings.ts';

const EGG_PLACEMENTS = [
  { x: -92, y: -112 },
  { x: 116, y: -84 },
  { x: 88, y: 116 },
  { x: -120, y: 88 },
];

function drawEggs(whiteColor: string): string {
  const whites = EGG_PLACEMENTS.map((placement) =>
    transformShape(placement, drawBlob(86, 'url(#white)', placement.x, 0.34)),
  );
  const yolks = EGG_PLACEMENTS.map((placement) =>
    transformShape(
      placement,
      '<circle r="35" fill="url(#yolk)"/><path d="M-21 -9Q-18 -20 -7 -22" stroke="#fff6d8" stroke-width="5" fill="none"/>',
    ),
  );
  return [
    defineRadialGradient('white', { 68: whiteColor, 90: '#fbd9b4', 100: '#f2955c' }),
    defineRadialGradient('yolk', { 0: '#ffd23c', 70: '#ffab12', 100: '#f58c08' }),
    applyFilter('rounded', ...whites),
    applyFilter('rounded', ...yolks),
  ].join('');
}

function drawToast(placement: Placement): string {
  const slice = `<ellipse rx="104" ry="68" fill="#b8692a"/><ellipse rx="93" ry="57" fill="#f7dfae"/>
    <g transform="scale(1.6 1)">${drawSpecks(22, 3.2, '#dcb676', 48)}</g>
    <path d="M-58 28l26 -62M-14 36l30 -74M34 34l24 -58" stroke="#c4833c" stroke-width="9" opacity="0.7"/>`;
  return applyFilter('shadow', applyFilter('rounded', transformShape(placement, slice)));
}

function drawSpice(color: string, placement: Placement): string {
  return transformShape(
    placement,
    drawSpecks(160, 2.4, color, 72) +
      applyFilter('rounded', drawBlob(50, color, 3, 0.3)) +
      drawSpecks(90, 1.2, '#ffffff44', 44),
  );
}

export function drawShakshukaScenes(): string[][] {
  const kitchen = [
    drawWoodenWorktop(),
    drawCheckedCloth('#3f7fae', { x: -230, y: 270, degrees: 18 }),
    applyFilter(
      'shadow',
      drawEmoji('tomato', 170, { x: -305, y: -255, degrees: -14 }),
      drawEmoji('tomato', 140, { x: -220, y: -490, degrees: 20 }),
      drawEmoji('herb', 210, { x: 305, y: -255, degrees: -10 }),
      drawEmoji('onion', 170, { x: 220, y: -520, degrees: 16 }),
      drawEmoji('garlic', 120, { x: 322, y: 205, degrees: 24 }),
      drawEmoji('hot-pepper', 150, { x: 60, y: 470, degrees: 30 }),
    ),
    drawPan('#1f6f78'),
  ].join('');
  const vegetables = drawOil() + drawDice(120, 24, '#f8e2ae') + drawDice(58, 30, '#e8402a');
  const sauce = [
    defineRadialGradient('sauce', { 0: '#ea4c24', 75: '#d93a1a', 94: '#b82a10', 100: '#e2701c' }),
    applyFilter('lumpy', drawBlob(274, 'url(#sauce)', 2, 0.04)),
    drawDice(44, 16, '#f2863c', 250),
    drawDice(52, 26, '#d9301a', 246),
  ].join('');
  const cookedEggs = sauce + drawEggs('#fffdf6');
  const feta = drawDice(26, 19, '#fffaea', 248) + drawSpecks(50, 3.4, '#fffaea', 250);

  return [
    [kitchen, vegetables, drawWoodenSpoon({ x: 110, y: 50, degrees: -24 })],
    [
      kitchen,
      vegetables,
      drawDice(40, 12, '#fffbe6', 150),
      drawSpice('#c2300f', { x: -62, y: -20 }),
      drawSpice('#a8702a', { x: 70, y: 44 }),
    ],
    [
      kitchen,
      sauce,
      drawBubbles(26, '#ff9a5c', 230),
      drawWoodenSpoon({ x: -90, y: 50, degrees: 200 }),
    ],
    [kitchen, sauce, drawEggs('#fdeed6')],
    [
      kitchen,
      cookedEggs,
      feta,
      drawSpecks(110, 1.7, '#2e1c12'),
      drawSpecks(60, 3.4, '#3f9b35', 250),
      drawParsley(15, 245),
      drawToast({ x: -290, y: 150, degrees: 62 }),
      drawToast({ x: -236, y: 252, degrees: 30 }),
    ],
  ];
}
