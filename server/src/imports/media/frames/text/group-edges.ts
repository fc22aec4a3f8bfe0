import type { Size } from '../gray-image.ts';
import { type Bounds, getBounds } from './bounds.ts';
import { type Cell, EdgeGrid } from './edge-grid.ts';
import type { Edge } from './find-still-edges.ts';

/** Neighbouring edges of one gray level that changed together: a line of text, a digit, or noise. */
export interface Region {
  edges: Edge[];
  bounds: Bounds;
  /** The mean level of the edges. */
  level: number;
  /** The share of the edges in the region's cells that have its level. */
  purity: number;
  /** The share of the edges in and around the region that lie on its rows. */
  isolation: number;
}

const MIN_EDGES_PER_CELL = 2;
const MIN_EDGES_PER_REGION = 4;
/** Cells join sideways across the space between words, and vertically only when they touch. */
const COLUMN_REACH = 4;
/** In sample pixels. `line` leaves room for an outline or a box. */
const ISOLATION_MARGINS = { horizontal: 16, line: 3, surroundings: 19 };

/**
 * Groups edges into regions. Light and dark edges are grouped apart, and only edges within
 * `levelTolerance` join, which separates a text from the scene that a hand uncovers beside it.
 */
export function groupEdges(edges: Edge[], size: Size, levelTolerance: number): Region[] {
  if (edges.length < MIN_EDGES_PER_REGION) return [];
  const lightGrid = new EdgeGrid(size);
  const darkGrid = new EdgeGrid(size);
  for (const edge of edges) (edge.contrast > 0 ? lightGrid : darkGrid).addEdge(edge);

  const grids = [lightGrid, darkGrid];
  const regions: Region[] = [];
  for (const grid of grids) {
    for (const cell of grid.cells) cell.isAvailable = hasEnoughMatchingEdges(cell, levelTolerance);
    for (const seed of grid.cells) {
      if (!seed.isAvailable) continue;
      const region = createRegion(
        takeConnectedCells(grid, seed, levelTolerance),
        grids,
        levelTolerance,
      );
      if (region) regions.push(region);
    }
  }
  return regions;
}

function matchesLevel(edge: Edge, cell: Cell, levelTolerance: number): boolean {
  return Math.abs(edge.level - cell.strongestEdge.level) <= levelTolerance;
}

function hasEnoughMatchingEdges(cell: Cell, levelTolerance: number): boolean {
  let matchCount = 0;
  for (const edge of cell.edges) if (matchesLevel(edge, cell, levelTolerance)) matchCount++;
  return matchCount >= MIN_EDGES_PER_CELL;
}

/** Returns the available cells that are connected to `seed`, and makes them unavailable. */
function takeConnectedCells(grid: EdgeGrid, seed: Cell, levelTolerance: number): Cell[] {
  seed.isAvailable = false;
  const cells = [seed];
  for (const cell of cells) {
    for (let row = cell.row - 1; row <= cell.row + 1; row++) {
      for (
        let column = cell.column - COLUMN_REACH;
        column <= cell.column + COLUMN_REACH;
        column++
      ) {
        const neighbor = grid.getCell(row, column);
        if (!neighbor?.isAvailable || !matchesLevel(neighbor.strongestEdge, cell, levelTolerance)) {
          continue;
        }
        neighbor.isAvailable = false;
        cells.push(neighbor);
      }
    }
  }
  return cells;
}

function createRegion(
  cells: Cell[],
  grids: EdgeGrid[],
  levelTolerance: number,
): Region | undefined {
  const edges: Edge[] = [];
  let totalEdgeCount = 0;
  let levelSum = 0;
  for (const cell of cells) {
    totalEdgeCount += cell.edges.length;
    for (const edge of cell.edges) {
      if (!matchesLevel(edge, cell, levelTolerance)) continue;
      edges.push(edge);
      levelSum += edge.level;
    }
  }
  if (edges.length < MIN_EDGES_PER_REGION) return undefined;
  const bounds = getBounds(edges);
  return {
    edges,
    bounds,
    level: levelSum / edges.length,
    purity: edges.length / totalEdgeCount,
    isolation:
      countEdgesAround(bounds, ISOLATION_MARGINS.line, grids) /
      countEdgesAround(bounds, ISOLATION_MARGINS.surroundings, grids),
  };
}

function countEdgesAround(bounds: Bounds, verticalMargin: number, grids: EdgeGrid[]): number {
  const area = {
    left: bounds.left - ISOLATION_MARGINS.horizontal,
    top: bounds.top - verticalMargin,
    right: bounds.right + ISOLATION_MARGINS.horizontal,
    bottom: bounds.bottom + verticalMargin,
  };
  return grids.reduce((edgeCount, grid) => edgeCount + grid.countEdges(area), 0);
}
