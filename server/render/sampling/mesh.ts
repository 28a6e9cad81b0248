import {clamp} from '@skyperch/domain/numbers';
import {computedRows, type Block, type RowReader} from '@skyperch/server/render/sampling/block';

/** Exact values at a position on the grid, or null where there are none, as in space. */
type Evaluate = (column: number, row: number) => number[] | null;

function nodesAlong(pixels: number, step: number): number[] {
  return Array.from({length: Math.max(Math.ceil((pixels - 1) / step), 1) + 1}, (_, index) => Math.min(index * step, pixels - 1));
}

/** Smooth quantities, such as positions and sun angles, worked out every few pixels and interpolated between. */
export class Mesh {
  readonly step: number;
  /** Whether the limb crosses the block, or all of it lies beyond. */
  readonly hasGaps: boolean;
  private readonly block: Block;
  private readonly evaluate: Evaluate;
  private readonly columns: number[];
  private readonly rows: number[];
  private readonly nodes: (number[] | null)[] = [];

  constructor(block: Block, evaluate: Evaluate) {
    this.block = block;
    this.evaluate = evaluate;
    this.step = clamp(Math.round(block.grid.width / 150), 6, 16);
    this.columns = nodesAlong(block.width, this.step);
    this.rows = nodesAlong(block.height, this.step);
    for (const row of this.rows) for (const column of this.columns) this.nodes.push(this.exactlyAt(column, row));
    this.hasGaps = this.nodes.includes(null);
  }

  /** From Infinity to -Infinity where the block has no values. */
  range(quantity: number): [lowest: number, highest: number] {
    let [lowest, highest] = [Infinity, -Infinity];
    for (const node of this.nodes) {
      if (!node) continue;
      lowest = Math.min(lowest, node[quantity]);
      highest = Math.max(highest, node[quantity]);
    }
    return [lowest, highest];
  }

  reader(quantity: number): RowReader {
    const nodeValues = new Float64Array(this.nodes.map(node => (node ? node[quantity] : NaN)));
    return computedRows(this.block, (row, values) => this.fillRow(quantity, nodeValues, row, values));
  }

  private exactlyAt(column: number, row: number): number[] | null {
    return this.evaluate(this.block.left + column + 0.5, this.block.top + row + 0.5);
  }

  private fillRow(quantity: number, nodeValues: Float64Array, row: number, values: Float32Array): void {
    const {columns, rows, nodes} = this;
    const band = Math.min(Math.floor(row / this.step), rows.length - 2);
    const down = (row - rows[band]) / (rows[band + 1] - rows[band] || 1);
    for (let cell = 0; cell < columns.length - 1; cell++) {
      const above = band * columns.length + cell;
      const below = above + columns.length;
      const first = columns[cell];
      const last = columns[cell + 1];
      let value = nodeValues[above] + (nodeValues[below] - nodeValues[above]) * down;
      const slope = (nodeValues[above + 1] + (nodeValues[below + 1] - nodeValues[above + 1]) * down - value) / (last - first || 1);
      // A cell that the limb cuts has too few corners to interpolate.
      if (Number.isNaN(slope) && (nodes[above] || nodes[above + 1] || nodes[below] || nodes[below + 1])) {
        for (let column = first; column <= last; column++) values[column] = this.exactlyAt(column, row)?.[quantity] ?? NaN;
      } else {
        for (let column = first; column <= last; column++, value += slope) values[column] = value;
      }
    }
  }
}
