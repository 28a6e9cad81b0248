import {spreadEvenly} from '@skyperch/domain/loop';
import {missingScanTimes} from '@skyperch/domain/loopGaps';
import {SECTOR_CADENCE} from '@skyperch/domain/satellites';
import type {LoopWindow} from '@skyperch/server/imagery/frames/loopWindow';
import {placeFixedLoop, placeMesoLoop, type PlacedLoop} from '@skyperch/server/imagery/frames/placeLoop';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import {surveyScans, type Scan, type ScanQuery, type ScanSurvey} from '@skyperch/server/imagery/scans';
import {ignoreOutage} from '@skyperch/server/sources/bucketRequest';

// Room for the newest scan's delay and for a few gaps.
const SPARE_CADENCES = 6;

interface Loop {
  /** Absent where the window holds no usable scan. */
  placed?: PlacedLoop;
  gaps: number[];
}

function pickScans(scans: Scan[], {from, to, count, pick}: LoopWindow): Scan[] {
  if (pick !== 'spread') return pick === 'newest' ? scans.slice(-count) : scans.slice(0, count);
  const times = scans.map(scan => scan.time);
  const picked = new Set(spreadEvenly(times, count, to - from));
  return scans.filter(scan => picked.has(scan.time));
}

/** Consecutive scans nearly always lie at one end of the window, so the rest is listed only when they fall short. */
async function surveyWindow(context: ImageryContext, query: ScanQuery, {from, to, count, pick}: LoopWindow): Promise<ScanSurvey> {
  const reach = (count + SPARE_CADENCES) * SECTOR_CADENCE[query.sector];
  if (pick !== 'spread' && reach < to - from) {
    const start = pick === 'newest' ? to - reach : from;
    const survey = await surveyScans(context, query, start, start + reach).catch(ignoreOutage);
    if (survey && survey.scans.length >= count) return survey;
  }
  return surveyScans(context, query, from, to);
}

/** The scans that are missing among a loop's frames, and the damaged ones that it would otherwise hold. */
function gapsOf({scans, damagedTimes}: ScanSurvey, {scans: shown, movedAt}: PlacedLoop, window: LoopWindow): number[] {
  const isFull = shown.length === window.count;
  const from = isFull && window.pick === 'newest' ? shown[0].time : (movedAt ?? window.from);
  const to = isFull && window.pick === 'oldest' ? shown[shown.length - 1].time : window.to;
  const isWithin = (time: number): boolean => time >= from && time <= to;
  const listed = [...scans, ...damagedTimes.map(time => ({time, cadence: shown[0].cadence}))].filter(({time}) => isWithin(time)).sort((a, b) => a.time - b.time);
  return [...missingScanTimes(listed), ...damagedTimes.filter(isWithin)].sort((a, b) => a - b);
}

export function findLoop(context: ImageryContext, query: ScanQuery, window: LoopWindow): Promise<Loop> {
  const place = query.sector === 'C' || query.sector === 'F' ? placeFixedLoop : placeMesoLoop;
  return context.sources.avoidingDamage(async () => {
    const survey = await surveyWindow(context, query, window);
    if (survey.scans.length === 0) return {gaps: survey.damagedTimes};
    const placed = await place(context, survey.scans, scans => pickScans(scans, window));
    return {placed, gaps: gapsOf(survey, placed, window)};
  });
}
