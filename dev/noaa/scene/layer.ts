import type {Offset} from '@skyperch/dev/noaa/scene/plane';
import type {LatLon} from '@skyperch/domain/geo/coordinates';

/** What a layer is like around one place. All of it varies smoothly: the detail comes from the textures. */
export interface Cloud {
  /** Which parcel of air is here now. The textures are fixed to the air, so moving this moves the cloud. */
  air: Offset;
  /** The textures are added to it, and there is cloud where the sum is positive. So 0 covers half the sky. */
  cover: number;
  /** Of the top, above the layer's altitude. */
  riseKm?: number;
}

export interface Layer {
  matter: 'water' | 'ice' | 'smoke' | 'vapor';
  altitudeKm: number;
  /** The layer is empty outside this circle. Without one it spans the globe. */
  within?: {center: LatLon; radiusKm: number};
  /** How far apart `at` may be asked. */
  smoothKm: number;
  /** The amplitude of each noise texture, and the size of its pixels in kilometers. */
  baseTexture: [texture: Float32Array, strength: number, km: number];
  puffs: [strength: number, km: number];
  /** Optical depth, and height of the top, for each unit of cover. */
  density: number;
  reliefKm: number;
  at: (position: LatLon) => Cloud;
}
