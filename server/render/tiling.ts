import {tileBox, type Level, type PixelBox} from '@skyperch/domain/frames';

/** Resolves to the box's RGBA bytes. */
type PaintBlock = (box: PixelBox) => Promise<ArrayBuffer>;

const WIDEST_TILE = 1400;
const WIDEST_FIRST_LEVEL = 700;

function levelOf(width: number, height: number): Level {
  return {width, height, columns: Math.ceil(width / WIDEST_TILE), rows: Math.ceil(height / WIDEST_TILE)};
}

/** Smallest first, each twice the size of the one before. */
export function levelsUpTo(width: number, height: number): Level[] {
  return [...(width > WIDEST_FIRST_LEVEL ? levelsUpTo(Math.round(width / 2), Math.round(height / 2)) : []), levelOf(width, height)];
}

/** Row by row from the top left. */
export function tileBoxes(level: Level): PixelBox[] {
  return Array.from({length: level.columns * level.rows}, (_, index) => tileBox(level, index % level.columns, Math.floor(index / level.columns)));
}

/** Paints one picture as at least four blocks, for as many threads. On the satellite's grids their edges fall between the files' chunks. */
export async function paintWhole(width: number, height: number, paint: PaintBlock): Promise<ArrayBuffer> {
  const {columns, rows} = levelOf(width, height);
  const picture = new Int32Array(width * height);
  const paintInPlace = async (box: PixelBox): Promise<void> => {
    const pixels = new Int32Array(await paint(box));
    for (let row = 0; row < box.height; row++) picture.set(pixels.subarray(row * box.width, (row + 1) * box.width), (box.top + row) * width + box.left);
  };
  await Promise.all(tileBoxes({width, height, columns: Math.max(columns, 2), rows: Math.max(rows, 2)}).map(paintInPlace));
  return picture.buffer;
}
