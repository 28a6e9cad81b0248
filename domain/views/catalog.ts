import type {Bbox} from '@skyperch/domain/geo/coordinates';
import {satelliteSchema} from '@skyperch/domain/satellites';
import {LOCAL_VIEWS} from '@skyperch/domain/views/localViews';
import type {View} from '@skyperch/domain/views/view';
import {satellitesSeeing} from '@skyperch/domain/views/visibility';

const satellites = satelliteSchema.options;

export const DEFAULT_VIEW: View = {id: 'conus', name: 'CONUS', group: 'wide', tier: 'free', satellites, grid: {kind: 'fixed', sector: 'C', width: 2500, height: 1500}};

export const VIEWS: View[] = [
  DEFAULT_VIEW,
  {id: 'disk', name: 'Full Disk', group: 'wide', tier: 'free', satellites, grid: {kind: 'fixed', sector: 'F', width: 2712, height: 2712}},
  {id: 'meso2', name: 'Meso 2', group: 'meso', tier: 'free', satellites, grid: {kind: 'meso', sector: 'M2'}},
  {id: 'meso1', name: 'Meso 1', group: 'meso', tier: 'pro', satellites, grid: {kind: 'meso', sector: 'M1'}},
  {id: 'disk-north', name: 'Disk North', group: 'hemisphere', tier: 'pro', satellites, grid: {kind: 'fixed', sector: 'F', width: 5424, height: 2712, half: 'north'}},
  {id: 'disk-south', name: 'Disk South', group: 'hemisphere', tier: 'pro', satellites, grid: {kind: 'fixed', sector: 'F', width: 5424, height: 2712, half: 'south'}},
  ...LOCAL_VIEWS,
];

/** Its `satellites` is empty where neither sees any of the box. */
export function customView(bbox: Bbox): View {
  return {id: 'custom', name: 'Custom Region', group: 'custom', tier: 'pro', satellites: satellitesSeeing(bbox), grid: {kind: 'local', bbox}};
}

/** The `custom` view exists only together with its box. */
export function findView(id: string, bbox?: Bbox): View | undefined {
  return id === 'custom' && bbox ? customView(bbox) : VIEWS.find(view => view.id === id);
}
