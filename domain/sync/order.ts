import type {Favorite} from '@skyperch/domain/sync/records';

const POSITION_STEP = 1024;
const HEX = 16;

type Place = Pick<Favorite, 'position' | 'rank'>;
type Placed = Place & Pick<Favorite, 'id'>;

/** A hexadecimal fraction. It ends in the id, so no two favorites ever tie. */
function tieBreaker({rank = '', id}: Placed): string {
  return rank + id.replaceAll('-', '');
}

export function inOrder<Item extends Placed>(favorites: Item[]): Item[] {
  return [...favorites].sort((first, second) => first.position - second.position || (tieBreaker(first) < tieBreaker(second) ? -1 : 1));
}

/** The shortest fraction that lies between two others, whatever digits follow it. An empty `upper` is no bound. */
function fractionBetween(lower: string, upper: string): string {
  const low = lower ? parseInt(lower[0], HEX) : 0;
  const high = upper ? parseInt(upper[0], HEX) : HEX;
  if (high - low > 1) return Math.floor((low + high) / 2).toString(HEX);
  return low.toString(HEX) + fractionBetween(lower.slice(1), high === low ? upper.slice(1) : '');
}

/**
 * A place between two neighbors. When no whole position is left there, the rank makes room:
 * renumbering would rewrite other favorites, and so could undo what another device did to them.
 */
export function placeBetween(above: Placed | undefined, below: Placed | undefined): Place {
  if (!above) return {position: below ? below.position - POSITION_STEP : 0, rank: undefined};
  if (!below) return {position: above.position + POSITION_STEP, rank: undefined};

  const gap = below.position - above.position;
  if (gap > 1) return {position: above.position + Math.floor(gap / 2), rank: undefined};
  return {position: above.position, rank: fractionBetween(tieBreaker(above), gap === 0 ? tieBreaker(below) : '')};
}
