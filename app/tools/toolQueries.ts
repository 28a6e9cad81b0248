import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {useLoops} from '@skyperch/app/viewer/loopContext';
import {useAllowedChoices, useViewerSession} from '@skyperch/app/viewer/useViewer';
import {crossSectionSchema, type CrossSection, type CrossSectionVariable} from '@skyperch/domain/analysis/crossSection';
import {soundingSchema, type Sounding} from '@skyperch/domain/analysis/sounding';
import {stormTrackSchema, type StormTrack, type TrackPoint} from '@skyperch/domain/analysis/stormTrack';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {probeSchema, timeSeriesSchema, type Probe, type TimeSeries} from '@skyperch/domain/probe';
import {floorTime, HOUR, MINUTE, toIsoTime} from '@skyperch/domain/time';
import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import type {z} from 'zod';
import {useStore} from 'zustand';
import {shallow} from 'zustand/shallow';

const STALE_TIME = 5 * MINUTE;
/** About 10 m. */
const COORDINATE_DECIMALS = 4;

type QueryParams = Record<string, string | number | undefined>;

function toPositionParams({lat, lon}: LatLon): QueryParams {
  return {lat: lat.toFixed(COORDINATE_DECIMALS), lon: lon.toFixed(COORDINATE_DECIMALS)};
}

function joinPositions(positions: LatLon[]): string {
  return positions.flatMap(position => Object.values(toPositionParams(position))).join(',');
}

function useToolQuery<Data>(url: string, schema: z.ZodType<Data>, params: QueryParams): UseQueryResult<Data> {
  const {api} = useRuntime();
  return useQuery({
    queryKey: ['tools', url, params],
    queryFn: ({signal}) => api.request(schema, {url, params, signal}),
    staleTime: STALE_TIME,
    placeholderData: keepPreviousData,
  });
}

/** The parameters that make the server read the same pixels that the Viewer shows. */
function useImageryParams(): QueryParams {
  const {satellite, view, parallax} = useAllowedChoices();
  return {sat: satellite, view: view.id, parallax: parallax ? 1 : undefined};
}

/** Returns the hour nearest to the paused frame or, while the loop plays, to its newest frame. */
function useModelTime(): string {
  const {clock, viewer} = useRuntime();
  const isPlaying = useViewerSession('playing');
  const newestScanTime = useLoops()[0].frames.at(-1)?.scanTime;
  return useStore(viewer.map.status, status => {
    const scanTime = isPlaying ? newestScanTime : status.scanTime;
    return toIsoTime(floorTime((scanTime ? Date.parse(scanTime) : clock.now()) + HOUR / 2, HOUR));
  });
}

/** Keeps one request in flight and then skips to the latest arguments, so that a drag gets answers as fast as the connection allows. */
export function useProbe(productId: string, position: LatLon, scanTime: string): UseQueryResult<Probe> {
  const latestParams: QueryParams = {...useImageryParams(), ...toPositionParams(position), product: productId, time: scanTime};
  const [params, setParams] = useState(latestParams);
  const query = useToolQuery('/probe', probeSchema, params);
  const isAwaitingResponse = query.isFetching && query.failureCount === 0;
  if (!isAwaitingResponse && !shallow(params, latestParams)) setParams(latestParams);
  return query;
}

export function useSounding(position: LatLon): UseQueryResult<Sounding> {
  return useToolQuery('/sounding', soundingSchema, {...toPositionParams(position), time: useModelTime()});
}

export function useCrossSection(line: LatLon[], variable: CrossSectionVariable): UseQueryResult<CrossSection> {
  return useToolQuery('/xsection', crossSectionSchema, {line: joinPositions(line), variable, time: useModelTime()});
}

/** `centers` holds the position to read in each scan, and must not be empty. */
export function useTimeSeries(productId: string, centers: TrackPoint[], radiusKm: number): UseQueryResult<TimeSeries> {
  const last = centers[centers.length - 1];
  const isMoving = centers.some(({lat, lon}) => lat !== last.lat || lon !== last.lon);
  return useToolQuery('/timeseries', timeSeriesSchema, {
    ...useImageryParams(),
    ...toPositionParams(last),
    product: productId,
    radiusKm: radiusKm.toFixed(1),
    times: centers.map(center => center.scanTime).join(','),
    track: isMoving ? joinPositions(centers) : undefined,
  });
}

export function useStormTrack(start: TrackPoint, scanTimes: string[]): UseQueryResult<StormTrack> {
  return useToolQuery('/track', stormTrackSchema, {...useImageryParams(), ...toPositionParams(start), time: start.scanTime, times: scanTimes.join(',')});
}
