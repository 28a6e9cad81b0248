import {clamp, interpolate} from '@skyperch/domain/numbers';
import {createFloatRows, memoizeRow, type Block, type RowReader} from '@skyperch/server/render/sampling/block';

/** Returns the exact quantities at a grid position, or null where they are undefined, as in space. */
type Evaluate = (column: number, row: number) => number[] | null;

const [knotValues, values] = createFloatRows(2);

function listNodeIndices(pixelCount: number, step: number): Int32Array {
  return Int32Array.from({length: Math.max(Math.ceil((pixelCount - 1) / step), 1) + 1}, (_, index) => Math.min(index * step, pixelCount - 1));
}

/** Smooth quantities, such as positions and sun angles, evaluated every `step` pixels and interpolated bilinearly. */
export class Mesh {
  readonly step: number;
  /** True where part or all of the block is beyond the limb. */
  readonly hasNullNodes: boolean;
  /** The columns between which every quantity is linear: every column if `hasNullNodes`. */
  readonly knots: Int32Array;
  private readonly block: Block;
  private readonly evaluate: Evaluate;
  private readonly columns: Int32Array;
  private readonly rows: Int32Array;
  private readonly nodes: (number[] | null)[] = [];

  constructor(block: Block, evaluate: Evaluate) {
    this.block = block;
    this.evaluate = evaluate;
    this.step = clamp(Math.round(block.grid.width / 150), 6, 16);
    this.columns = listNodeIndices(block.width, this.step);
    this.rows = listNodeIndices(block.height, this.step);
    for (const row of this.rows) for (const column of this.columns) this.nodes.push(this.evaluateAt(column, row));
    this.hasNullNodes = this.nodes.includes(null);
    this.knots = this.hasNullNodes ? listNodeIndices(block.width, 1) : this.columns;
  }

  /** Returns [Infinity, -Infinity] if every node is null. */
  getRange(quantity: number): [min: number, max: number] {
    let [min, max] = [Infinity, -Infinity];
    for (const node of this.nodes) {
      if (!node) continue;
      min = Math.min(min, node[quantity]);
      max = Math.max(max, node[quantity]);
    }
    return [min, max];
  }

  createReader(quantity: number): RowReader {
    const readNodeColumns = this.createNodeColumnReader(quantity);
    return memoizeRow(this.block, row => {
      knotValues.set(readNodeColumns(row));
      return this.interpolateRow(quantity, row);
    });
  }

  /** Like `createReader`, with one value per entry of `knots`. */
  createKnotReader(quantity: number): RowReader {
    return this.hasNullNodes ? this.createReader(quantity) : this.createNodeColumnReader(quantity);
  }

  private evaluateAt(column: number, row: number): number[] | null {
    return this.evaluate(this.block.left + column + 0.5, this.block.top + row + 0.5);
  }

  private getBandIndex(row: number): number {
    return Math.min(Math.floor(row / this.step), this.rows.length - 2);
  }

  private createNodeColumnReader(quantity: number): RowReader {
    const nodeValues = new Float64Array(this.nodes.map(node => (node ? node[quantity] : NaN)));
    const columnCount = this.columns.length;
    const rowValues = new Float32Array(columnCount);
    return row => {
      const band = this.getBandIndex(row);
      const rowFraction = (row - this.rows[band]) / (this.rows[band + 1] - this.rows[band] || 1);
      for (let index = 0, nodeIndex = band * columnCount; index < columnCount; index++, nodeIndex++)
        rowValues[index] = interpolate(nodeValues[nodeIndex], nodeValues[nodeIndex + columnCount], rowFraction);
      return rowValues;
    };
  }

  private interpolateRow(quantity: number, row: number): Float32Array {
    const {columns, nodes} = this;
    for (let cell = 0, nodeIndex = this.getBandIndex(row) * columns.length; cell < columns.length - 1; cell++, nodeIndex++) {
      const first = columns[cell];
      const last = columns[cell + 1];
      let value = knotValues[cell];
      const slope = (knotValues[cell + 1] - value) / (last - first || 1);
      // A cell on the limb has null corners, so each of its pixels is evaluated exactly.
      if (Number.isNaN(slope) && (nodes[nodeIndex] || nodes[nodeIndex + 1] || nodes[nodeIndex + columns.length] || nodes[nodeIndex + columns.length + 1])) {
        for (let column = first; column <= last; column++) values[column] = this.evaluateAt(column, row)?.[quantity] ?? NaN;
      } else {
        for (let column = first; column <= last; column++, value += slope) values[column] = value;
      }
    }
    return values;
  }
}
