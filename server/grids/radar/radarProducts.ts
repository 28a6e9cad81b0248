import type {GridUnit} from '@skyperch/domain/grids/gridValue';
import {HAIL_TABLE, REFLECTIVITY_TABLE, ROTATION_TABLE} from '@skyperch/domain/grids/observationColors';
import {HOUR, MINUTE, toIsoTime} from '@skyperch/domain/time';
import type {SparseGridStyle} from '@skyperch/server/grids/pictures/paintSparseGrid';
import {tryStamp} from '@skyperch/server/overlays/parsing/dates';
import type {BucketProduct} from '@skyperch/server/sources/bucketProduct';

export type RadarLayerId = 'radar-reflectivity' | 'radar-hail' | 'radar-rotation';

interface RadarLayer extends SparseGridStyle {
  unit: GridUnit;
  /** MRMS has no bitmap. It marks cells with these values instead. */
  noneDetectedValue: number;
  noCoverageValue?: number;
  getProductName: (variable: string) => string;
}

export const RADAR_LAYERS: Record<RadarLayerId, RadarLayer> = {
  'radar-reflectivity': {
    unit: 'dBZ',
    noneDetectedValue: -99,
    noCoverageValue: -999,
    getProductName: variable => (variable === 'lowest' ? 'ReflectivityAtLowestAltitude' : 'MergedReflectivityQCComposite'),
    colorTable: REFLECTIVITY_TABLE,
    // Storm cores survive at any scale, while the area of light rain is not exaggerated.
    reduction: 'maximum',
    reductionThreshold: 50,
  },
  'radar-hail': {
    unit: 'mm',
    noneDetectedValue: -1,
    noCoverageValue: -3,
    getProductName: variable => (variable === 'now' ? 'MESH' : `MESH_Max_${variable}`),
    colorTable: HAIL_TABLE,
    reduction: 'maximum',
    reductionThreshold: HAIL_TABLE.stops[0][0],
  },
  'radar-rotation': {
    unit: '10⁻³/s',
    noneDetectedValue: 0,
    getProductName: variable => `RotationTrack${variable}`,
    colorTable: ROTATION_TABLE,
    reduction: 'maximum',
    reductionThreshold: ROTATION_TABLE.stops[0][0],
  },
};

export interface MrmsProduct extends BucketProduct {
  cadence: number;
}

export function getMrmsProduct(layerId: RadarLayerId, variable: string): MrmsProduct {
  const productName = RADAR_LAYERS[layerId].getProductName(variable);
  const directory = `${productName}_00.50`;
  const isLongSwath = parseInt(variable) * MINUTE > HOUR;
  const cadence = (isLongSwath ? 30 : 2) * MINUTE;
  return {
    name: `mrms-${productName}`,
    host: 'noaa-mrms-pds.s3.amazonaws.com',
    period: HOUR,
    cadence,
    filesPerPeriod: HOUR / cadence,
    prefixes: start => [toIsoTime(start).replace(/^(....)-(..)-(..)T(..).*/, `CONUS/${directory}/$1$2$3/MRMS_${directory}_$1$2$3-$4`)],
    parseKey: key => {
      const time = tryStamp(/_(\d{8}-\d{6})\.grib2\.gz$/.exec(key)?.[1] ?? '');
      return time === undefined ? null : {time, part: 0};
    },
  };
}
