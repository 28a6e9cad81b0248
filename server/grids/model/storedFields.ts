import type {GribProduct} from '@skyperch/server/grib/productDefinition';

export const PASCALS_PER_HECTOPASCAL = 100;

/** An isobaric level in hPa. `surface` selects the ground, 2 m or 10 m as the field requires, and every field without isobaric levels. */
export type ModelLevel = number | 'surface';

/** A level as the index names it and as section 4 encodes it. */
type Surface = Omit<GribProduct, 'parameter'> & {label: string};

const GROUND: Surface = {label: 'surface', surfaceType: 1, surfaceValue: 0};
const SEA_LEVEL: Surface = {label: 'mean sea level', surfaceType: 101, surfaceValue: 0};
const TWO_METERS: Surface = {label: '2 m above ground', surfaceType: 103, surfaceValue: 2};
const TEN_METERS: Surface = {label: '10 m above ground', surfaceType: 103, surfaceValue: 10};

const STORED_FIELDS = {
  HGT: {parameter: '0/3/5', surface: GROUND},
  TMP: {parameter: '0/0/0', surface: TWO_METERS},
  RH: {parameter: '0/1/1', surface: TWO_METERS},
  VVEL: {parameter: '0/2/8', surface: GROUND},
  UGRD: {parameter: '0/2/2', surface: TEN_METERS},
  VGRD: {parameter: '0/2/3', surface: TEN_METERS},
  PRES: {parameter: '0/3/0', surface: GROUND},
  MSLMA: {parameter: '0/3/198', surface: SEA_LEVEL},
  CAPE: {parameter: '0/7/6', surface: GROUND},
  CIN: {parameter: '0/7/7', surface: GROUND},
  HLCY: {parameter: '0/7/8', surface: {label: '3000-0 m above ground', surfaceType: 103, surfaceValue: 3000}},
  PWAT: {parameter: '0/1/3', surface: {label: 'entire atmosphere (considered as a single layer)', surfaceType: 200, surfaceValue: 0}},
};

export type StoredFieldName = keyof typeof STORED_FIELDS;

/** The key of a field in the index, and the product that its message must declare. */
export function describeStoredField(name: StoredFieldName, level: ModelLevel): {indexKey: string; product: GribProduct} {
  const {parameter, surface} = STORED_FIELDS[name];
  const {label, ...encodedSurface} = level === 'surface' ? surface : {label: `${level} mb`, surfaceType: 100, surfaceValue: level * PASCALS_PER_HECTOPASCAL};
  return {indexKey: `${name}:${label}`, product: {parameter, ...encodedSurface}};
}
