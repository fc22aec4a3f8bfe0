export { Art } from './art';
export { ArtPlate, type ArtScene } from './art-plate';
export type { ArtName } from './art-sources';
