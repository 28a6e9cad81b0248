import {wrapLongitude} from '@skyperch/domain/geo/coordinates';
import {createGlmNavigation, createImageryNavigation} from '@skyperch/server/grids/lightning/glmNavigation';
import type {GlmFile} from '@skyperch/server/grids/lightning/glmProduct';
import {readFlashAreas, readFlashTimes, readStored} from '@skyperch/server/grids/lightning/glmVariables';
import type {OpenFile} from '@skyperch/server/render/pool/tasks';

/** The flashes of one file, as parallel arrays. Positions are latitude and longitude pairs. */
export interface FileFlashes {
  epoch: number;
  timeOffsets: Float32Array;
  areasKm2: Float32Array;
  groundPositions: Float32Array;
  /** Where imagery without parallax correction shows the cloud top that each flash lit. */
  apparentPositions: Float32Array;
}

/** A worker task. */
export function readGlmFlashes({satellite, file}: GlmFile, open: OpenFile): FileFlashes {
  const hdfFile = open(file);
  const longitudes = readStored(hdfFile, 'flash_lon');
  const groundPoints = Array.from(readStored(hdfFile, 'flash_lat'), (lat, index) => ({lat, lon: wrapLongitude(longitudes[index])}));

  const {toAngles} = createGlmNavigation(satellite, file.time);
  const {toPoint} = createImageryNavigation(satellite);
  const apparentPoints = groundPoints.map(point => {
    const angles = toAngles(point);
    return (angles && toPoint(angles)) ?? point;
  });
  const [groundPositions, apparentPositions] = [groundPoints, apparentPoints].map(points => Float32Array.from(points.flatMap(({lat, lon}) => [lat, lon])));
  return {...readFlashTimes(hdfFile), areasKm2: readFlashAreas(hdfFile), groundPositions, apparentPositions};
}
