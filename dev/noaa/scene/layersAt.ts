import {climateLayers} from '@skyperch/dev/noaa/scene/climate';
import {cycloneLayers} from '@skyperch/dev/noaa/scene/cyclones';
import {fogLayers, smokeLayers} from '@skyperch/dev/noaa/scene/fogAndSmoke';
import {hurricaneLayers} from '@skyperch/dev/noaa/scene/hurricane';
import type {Layer} from '@skyperch/dev/noaa/scene/layer';
import {stormLayers} from '@skyperch/dev/noaa/scene/storms';

/** Everything in the air at an instant. Later layers are laid over earlier ones. */
export function layersAt(time: number): Layer[] {
  return [fogLayers, smokeLayers, climateLayers, cycloneLayers, hurricaneLayers, stormLayers].flatMap(layers => layers(time));
}
