import type {LatLon} from '@skyperch/domain/geo/coordinates';
import type {Viewpoint} from '@skyperch/domain/geo/fixedGrid';
import {solarZenithCosine} from '@skyperch/domain/geo/sun';
import {saturate} from '@skyperch/server/render/painting/painter';
import {getSunGain} from '@skyperch/server/render/painting/sunlight';

// Rayleigh optical depths of the whole atmosphere.
const BLUE_DEPTH = 0.185;
const RED_DEPTH = 0.053;
/** Light scattered more than once, which the formula leaves out. */
const MULTIPLE_SCATTERING = 1.1;
/** The formula overshoots at grazing angles, so it is eased off below this cosine (70°). That leaves the limb its blue rim. */
const GRAZING = 0.34;

/** For each place: the gain to an overhead sun, and the percent of red and of blue that the air itself then reflects. */
export function createIlluminationModel({longitude, height, equatorialRadius}: Viewpoint, subsolar: LatLon): (place: LatLon) => [gain: number, redHaze: number, blueHaze: number] {
  const nadir = {lat: 0, lon: longitude};
  const orbit = 1 + height / equatorialRadius;
  const sunAtNadir = solarZenithCosine(subsolar, nadir);

  return place => {
    const sunCosine = solarZenithCosine(subsolar, place);
    const nadirCosine = solarZenithCosine(nadir, place);
    const distance = Math.sqrt(orbit * orbit + 1 - 2 * orbit * nadirCosine);
    const scatteringCosine = (orbit * sunAtNadir - sunCosine) / distance;
    const sun = Math.max(sunCosine, 0.01);
    const view = Math.max((orbit * nadirCosine - 1) / distance, 0.01);
    const easing = Math.sqrt(saturate(Math.min(sun, view) / GRAZING));
    const deepAir = (100 * MULTIPLE_SCATTERING * easing * 0.75 * (1 + scatteringCosine * scatteringCosine)) / (4 * (sun + view));
    const airMass = 1 / sun + 1 / view;
    return [getSunGain(sunCosine), deepAir * (1 - Math.exp(-RED_DEPTH * airMass)), deepAir * (1 - Math.exp(-BLUE_DEPTH * airMass))];
  };
}
