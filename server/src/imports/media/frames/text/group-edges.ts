import type { Size } from '../gray-image.ts';
import type { Edge } from './find-still-edges.ts';

/** Sample pixels. All four sides are inclusive. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Neighbouring edges of one gray level that changed together: a line of text, a digit, or noise. */
export interface Region {
  edges: Edge[];
  bounds: Bounds;
  cellCount: number;
  /** The share of the edges in the region's cells that have its level. */
  purity: number;
}

interface Cell {
  /** The level of the cell's strongest edge. */
  level: number;
  /** The edges of that level. */
  edges: Edge[];
  totalEdgeCount: number;
}

const CELL_SIZE = 8;
const LEVEL_TOLERANCE = 14;
const MIN_EDGES_PER_CELL = 2;
const MIN_EDGES_PER_REGION = 4;
/** Cells join sideways across the space between words, and vertically only when they touch. */
const COLUMN_REACH = 4;

/**
 * Groups edges into regions. Light and dark edges are grouped apart, and only edges of one gray level
 * join, which separates a text from the scene that a hand uncovers beside it.
 */
export function groupEdges(edges: Edge[], { width }: Size): Region[] {
  const lightEdges = edges.filter((edge) => edge.contrast > 0);
  const darkEdges = edges.filter((edge) => edge.contrast < 0);
  return [...findRegions(lightEdges, width), ...findRegions(darkEdges, width)];
}

function findRegions(edges: Edge[], width: number): Region[] {
  // The spare columns keep one row's last cell from reaching the next row's first.
  const gridWidth = Math.ceil(width / CELL_SIZE) + COLUMN_REACH;
  const unvisitedCells = createCells(edges, width, gridWidth);
  const regions: Region[] = [];
  for (const seed of unvisitedCells) {
    const cells = takeConnectedCells(unvisitedCells, seed, gridWidth);
    const regionEdges: Edge[] = [];
    let totalEdgeCount = 0;
    for (const cell of cells) {
      regionEdges.push(...cell.edges);
      totalEdgeCount += cell.totalEdgeCount;
    }
    if (regionEdges.length < MIN_EDGES_PER_REGION) continue;
    regions.push({
      edges: regionEdges,
      bounds: getBounds(regionEdges, width),
      cellCount: cells.length,
      purity: regionEdges.length / totalEdgeCount,
    });
  }
  return regions;
}

/** Returns the grid cells that have enough edges, by cell index. */
function createCells(edges: Edge[], width: number, gridWidth: number): Map<number, Cell> {
  const edgesByCell = new Map<number, Edge[]>();
  for (const edge of edges) {
    const row = Math.floor(edge.pixelIndex / width / CELL_SIZE);
    const cellIndex = row * gridWidth + Math.floor((edge.pixelIndex % width) / CELL_SIZE);
    const cellEdges = edgesByCell.get(cellIndex);
    if (cellEdges) cellEdges.push(edge);
    else edgesByCell.set(cellIndex, [edge]);
  }

  const cells = new Map<number, Cell>();
  for (const [cellIndex, cellEdges] of edgesByCell) {
    if (cellEdges.length < MIN_EDGES_PER_CELL) continue;
    const { level } = cellEdges.reduce((strongest, edge) =>
      Math.abs(edge.contrast) > Math.abs(strongest.contrast) ? edge : strongest,
    );
    const matchingEdges = cellEdges.filter(
      (edge) => Math.abs(edge.level - level) <= LEVEL_TOLERANCE,
    );
    if (matchingEdges.length >= MIN_EDGES_PER_CELL) {
      cells.set(cellIndex, { level, edges: matchingEdges, totalEdgeCount: cellEdges.length });
    }
  }
  return cells;
}

/** Removes the cells connected to `seed` from `unvisitedCells`, and returns them. */
function takeConnectedCells(
  unvisitedCells: Map<number, Cell>,
  seed: [number, Cell],
  gridWidth: number,
): Cell[] {
  unvisitedCells.delete(seed[0]);
  const queue = [seed];
  for (const [cellIndex, cell] of queue) {
    for (let rowOffset = -1; rowOffset <= 1; rowOffset++) {
      for (let columnOffset = -COLUMN_REACH; columnOffset <= COLUMN_REACH; columnOffset++) {
        const neighborIndex = cellIndex + rowOffset * gridWidth + columnOffset;
        const neighbor = unvisitedCells.get(neighborIndex);
        if (!neighbor || Math.abs(neighbor.level - cell.level) > LEVEL_TOLERANCE) continue;
        unvisitedCells.delete(neighborIndex);
        queue.push([neighborIndex, neighbor]);
      }
    }
  }
  return queue.map(([, cell]) => cell);
}

function getBounds(edges: Edge[], width: number): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (const { pixelIndex } of edges) {
    const x = pixelIndex % width;
    const y = Math.floor(pixelIndex / width);
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}
