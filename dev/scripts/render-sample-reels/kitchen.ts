import {
  applyFilter,
  defineRadialGradient,
  type Placement,
  repeatShape,
  transformShape,
} from './svg.ts';

const FULL_FRAME = 'x="-360" y="-640" width="720" height="1280"';

function drawGrain(frequency: string, color: string, opacity: number): string {
  return `<filter id="grain"><feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="3"/>
      <feComponentTransfer result="noise"><feFuncA type="linear" slope="2.4" intercept="-0.8"/></feComponentTransfer>
      <feComposite in="SourceGraphic" in2="noise" operator="in"/></filter>
    <rect ${FULL_FRAME} fill="${color}" opacity="${opacity}" filter="url(#grain)"/>`;
}

export function drawWoodenWorktop(): string {
  const joints = repeatShape(4, (index) => `M${index * 190 - 290} -640v1280`);
  return `<rect ${FULL_FRAME} fill="#e0ae74"/>${drawGrain('0.07 0.003', '#a96a34', 0.55)}
    <path d="${joints}" stroke="#7d4a20" stroke-width="3" opacity="0.55"/>`;
}

export function drawTiledWorktop(color: string, groutColor: string): string {
  const joints = repeatShape(
    11,
    (index) => `M${index * 130 - 325} -640v1280M-360 ${index * 130 - 585}h720`,
  );
  return `<rect ${FULL_FRAME} fill="${color}"/>${drawGrain('0.008', '#ffffff', 0.22)}
    <path d="${joints}" stroke="${groutColor}" stroke-width="5"/>`;
}

export function drawCheckedCloth(color: string, placement: Placement): string {
  const stripes = repeatShape(
    8,
    (index) => `M${index * 56 - 196} -230v460M-230 ${index * 56 - 196}h460`,
  );
  const cloth = `<rect x="-230" y="-230" width="460" height="460" rx="8" fill="#fffaf0"/>
    <path d="${stripes}" stroke="${color}" stroke-width="26" stroke-linecap="butt" opacity="0.55"/>`;
  return applyFilter('shadow', transformShape(placement, cloth));
}

/** The floor of the pan has a radius of 250. */
export function drawPan(rimColor: string): string {
  const handle = `<rect x="280" y="-34" width="330" height="68" rx="34" fill="${rimColor}"/>`;
  const body = `${transformShape({ x: 0, y: 0, degrees: 56 }, handle)}<circle r="306" fill="${rimColor}"/>`;
  return `${applyFilter('shadow', applyFilter('rounded', body))}
    ${defineRadialGradient('pan', { 0: '#fbf0da', 82: '#f3e4c6', 89: '#dcc7a0', 100: '#f7ecd6' })}
    <circle r="288" fill="url(#pan)"/>`;
}

/** The bowl holds contents up to a radius of 240. */
export function drawBowl(rimColor: string): string {
  return `${applyFilter('shadow', applyFilter('rounded', `<circle r="300" fill="${rimColor}"/>`))}
    <linearGradient id="bowl" x2="1" y2="1"><stop stop-color="#cfc3b0"/><stop offset="0.8" stop-color="#fffdf8"/></linearGradient>
    <circle r="280" fill="url(#bowl)"/>${applyFilter('blur', '<circle r="190" fill="#f4eee2"/>')}`;
}

export function drawPlate(rimColor: string): string {
  return `${applyFilter('shadow', applyFilter('rounded', '<circle r="312" fill="#fffdf8"/>'))}
    <circle r="297" fill="none" stroke="${rimColor}" stroke-width="7"/>
    <circle r="281" fill="none" stroke="${rimColor}" stroke-width="7" stroke-dasharray="0 19.62"/>
    ${defineRadialGradient('plate', { 85: '#fbf7ef', 100: '#e6ddcd' })}<circle r="258" fill="url(#plate)"/>`;
}

export function drawWoodenSpoon(placement: Placement): string {
  const spoon = `<rect y="-13" width="440" height="26" rx="13" fill="#d9a362"/>
    <ellipse rx="68" ry="47" fill="#d9a362"/><ellipse cx="-4" rx="52" ry="34" fill="#c48a49"/>`;
  return applyFilter('shadow', applyFilter('rounded', transformShape(placement, spoon)));
}
