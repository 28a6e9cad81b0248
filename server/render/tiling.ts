import {tileBox, type Level, type PixelBox} from '@skyperch/domain/frames';

export const MAX_TILE_WIDTH = 1400;
const MAX_FIRST_LEVEL_WIDTH = 700;

function createLevel(width: number, height: number): Level {
  return {width, height, columns: Math.ceil(width / MAX_TILE_WIDTH), rows: Math.ceil(height / MAX_TILE_WIDTH)};
}

/** The pyramid levels up to `width` by `height`, smallest first, each twice the size of the previous one. */
export function listLevels(width: number, height: number): Level[] {
  return [...(width > MAX_FIRST_LEVEL_WIDTH ? listLevels(Math.round(width / 2), Math.round(height / 2)) : []), createLevel(width, height)];
}

/** In row-major order. */
export function listTileBoxes(level: Level): PixelBox[] {
  return Array.from({length: level.columns * level.rows}, (_, index) => tileBox(level, index % level.columns, Math.floor(index / level.columns)));
}

/** Splits `tile` into worker tasks, so that a level has at least four blocks and none exceeds `MAX_TILE_WIDTH`. */
export function splitIntoBlocks(level: Level, tile: PixelBox): PixelBox[] {
  if (level.columns * level.rows > 1) return [tile];
  const {columns, rows} = createLevel(level.width, level.height);
  return listTileBoxes({...level, columns: Math.max(columns, 2), rows: Math.max(rows, 2)});
}
