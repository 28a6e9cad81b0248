import {GribError} from '@skyperch/server/grib/gribError';
import type {Section} from '@skyperch/server/grib/section';

/** These templates share octets 10 to 34: a forecast, an ensemble member, an ensemble statistic and a statistic over time. */
const SUPPORTED_TEMPLATES = [0, 1, 2, 8];

export interface GribProduct {
  /** Discipline, category and number, such as `0/0/0` for temperature. */
  parameter: string;
  /** Code table 4.5, such as 100 for an isobaric surface. */
  surfaceType: number;
  /** In the surface type's unit, such as pascals. */
  surfaceValue: number;
}

/** Parses section 4. */
export function readProduct(section: Section, discipline: number): GribProduct {
  const template = section.readUnsigned(8, 2);
  if (!SUPPORTED_TEMPLATES.includes(template)) throw new GribError(`product definition template 4.${template} is not supported`);
  return {
    parameter: `${discipline}/${section.readUnsigned(10)}/${section.readUnsigned(11)}`,
    surfaceType: section.readUnsigned(23),
    surfaceValue: section.readSigned(25, 4) / 10 ** section.readSigned(24),
  };
}
