import type {Frame} from '@skyperch/domain/frames';
import type {LoadState} from '@skyperch/map/messages/fromPage';

export interface Tick {
  scanTime: string;
  state: 'loaded' | 'loading' | 'gap';
}

/** A tick for each frame and each missing scan, oldest first. A frame that cannot be loaded is a gap too. */
export function listTicks(frames: Frame[], gaps: string[], loadStates: Partial<Record<string, LoadState>>): Tick[] {
  const frameTicks = frames.map(({scanTime}): Tick => {
    const state = loadStates[scanTime] ?? 'loading';
    return {scanTime, state: state === 'failed' ? 'gap' : state};
  });
  const gapTicks = gaps.filter(scanTime => frames.length > 0 && scanTime > frames[0].scanTime).map((scanTime): Tick => ({scanTime, state: 'gap'}));
  return [...frameTicks, ...gapTicks].sort((first, second) => Date.parse(first.scanTime) - Date.parse(second.scanTime));
}

/** The frame nearest to a fraction of the way along the ticks. */
export function tickAt(ticks: Tick[], fraction: number): Tick | undefined {
  const candidates = ticks.map((tick, index) => ({tick, distance: Math.abs(index + 0.5 - fraction * ticks.length)})).filter(({tick}) => tick.state !== 'gap');
  return candidates.sort((first, second) => first.distance - second.distance).at(0)?.tick;
}
