import { applyFilter, drawBlob, getNoise, repeatShape, scatterShapes } from './svg.ts';

/** Scatters rounded cubes, such as diced vegetables or crumbled cheese. */
export function drawDice(count: number, size: number, color: string, radius = 225): string {
  const drawCube = (seed: number): string =>
    `<rect x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size * (0.65 + getNoise(seed) * 0.4)}" rx="${size / 4}" fill="${color}"/>`;
  return applyFilter('rounded', scatterShapes({ count, radius }, drawCube));
}

/** Scatters specks, such as pepper, chilli flakes or icing sugar. */
export function drawSpecks(count: number, size: number, color: string, radius = 225): string {
  return scatterShapes({ count, radius }, (seed) => drawBlob(size, color, seed, 1.1));
}

export function drawBubbles(count: number, color: string, radius: number): string {
  return scatterShapes(
    { count, radius },
    (seed) =>
      `<circle r="${3 + getNoise(seed) * 7}" fill="${color}" fill-opacity="0.35" stroke="${color}" stroke-width="2"/>`,
  );
}

export function drawParsley(count: number, radius: number): string {
  const drawLeaf = (seed: number): string =>
    repeatShape(
      3,
      (index) => `<g transform="rotate(${(index - 1) * 58})">
        <path d="M0 0L-9 -11L-10 -20L-5 -19L0 -28L5 -19L10 -20L9 -11Z" fill="${getNoise(seed) > 0.5 ? '#3f9b35' : '#62b53e'}"/>
        <path d="M0 0V-19" stroke="#a5dc7c" stroke-width="1"/></g>`,
    );
  return applyFilter('rounded', scatterShapes({ count, radius }, drawLeaf));
}

export function drawOil(): string {
  return `<g opacity="0.8">${applyFilter('rounded', drawBlob(236, '#f0b426', 5, 0.12))}</g>
    ${drawBubbles(46, '#fff0b8', 215)}`;
}
