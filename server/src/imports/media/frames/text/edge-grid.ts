import type { Size } from '../gray-image.ts';
import type { Bounds } from './bounds.ts';
import type { Edge } from './find-still-edges.ts';

/** The light edges, or the dark edges, in one square of the sample. */
export interface Cell {
  row: number;
  column: number;
  edges: Edge[];
  strongestEdge: Edge;
  /** True while the cell may still join a region. */
  isAvailable: boolean;
}

const CELL_SIZE = 8;

/** Sorts edges into square cells, so that an edge's neighbours are found without a search. */
export class EdgeGrid {
  /** The cells that have edges. */
  readonly cells: Cell[] = [];
  private readonly rowCount: number;
  private readonly columnCount: number;
  private readonly cellsByPosition: (Cell | undefined)[];

  constructor({ width, height }: Size) {
    this.rowCount = Math.ceil(height / CELL_SIZE);
    this.columnCount = Math.ceil(width / CELL_SIZE);
    this.cellsByPosition = new Array(this.rowCount * this.columnCount);
  }

  addEdge(edge: Edge): void {
    const row = Math.floor(edge.y / CELL_SIZE);
    const column = Math.floor(edge.x / CELL_SIZE);
    const cell = this.getCell(row, column);
    if (cell) {
      cell.edges.push(edge);
      if (Math.abs(edge.contrast) > Math.abs(cell.strongestEdge.contrast)) {
        cell.strongestEdge = edge;
      }
    } else {
      const newCell = { row, column, edges: [edge], strongestEdge: edge, isAvailable: true };
      this.cellsByPosition[row * this.columnCount + column] = newCell;
      this.cells.push(newCell);
    }
  }

  getCell(row: number, column: number): Cell | undefined {
    const isInside = row >= 0 && row < this.rowCount && column >= 0 && column < this.columnCount;
    return isInside ? this.cellsByPosition[row * this.columnCount + column] : undefined;
  }

  /** Counts the edges in every cell that `bounds` touches. */
  countEdges({ left, top, right, bottom }: Bounds): number {
    let edgeCount = 0;
    for (let row = Math.floor(top / CELL_SIZE); row * CELL_SIZE <= bottom; row++) {
      for (let column = Math.floor(left / CELL_SIZE); column * CELL_SIZE <= right; column++) {
        edgeCount += this.getCell(row, column)?.edges.length ?? 0;
      }
    }
    return edgeCount;
  }
}
