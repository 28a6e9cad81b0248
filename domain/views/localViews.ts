import type {Bbox} from '@skyperch/domain/geo/coordinates';
import places from '@skyperch/domain/views/places.generated.json' with {type: 'json'};
import type {LocalView, ViewGroup} from '@skyperch/domain/views/view';
import {usefulSatellites} from '@skyperch/domain/views/visibility';

/** Favorites and links hold the slug, so it stays when the name changes. */
export type Place = [slug: string, name: string, bbox: Bbox, postalCodes?: string];

const OCEANS: Place[] = [
  ['gulf', 'Gulf', [-98.5, 17.5, -80, 31]],
  ['caribbean', 'Caribbean', [-89, 8, -58, 24]],
  ['tropical-atlantic', 'Tropical Atlantic', [-68, 3, -15, 31]],
  ['north-atlantic', 'North Atlantic', [-80, 24, -25, 50]],
  ['east-pacific', 'East Pacific', [-140, 2, -88, 32]],
  ['central-pacific', 'Central Pacific', [178, 4, -136, 31]],
  ['north-pacific', 'North Pacific', [170, 29, -120, 58]],
];

const REGIONS: Place[] = [
  ['northwest', 'Northwest', [-127, 40, -106, 50], 'WA OR ID MT WY'],
  ['southwest', 'Southwest', [-125.5, 30, -103, 42.5], 'CA NV UT AZ CO NM'],
  ['northern-plains', 'Northern Plains', [-110, 40.5, -90, 49.5], 'MT WY ND SD NE MN IA'],
  ['central-plains', 'Central Plains', [-108, 34.5, -89.5, 44], 'CO NE KS OK IA MO'],
  ['southern-plains', 'Southern Plains', [-107.5, 25.5, -91, 38], 'NM TX OK AR LA'],
  ['great-lakes', 'Great Lakes', [-94, 39, -75, 49.5], 'MN WI MI IL IN OH'],
  ['southeast', 'Southeast', [-94.5, 24, -75, 37], 'LA MS TN AL GA FL SC NC'],
  ['mid-atlantic', 'Mid-Atlantic', [-85, 33.5, -71, 42.5], 'PA NJ DE MD WV VA NC'],
  ['northeast', 'Northeast', [-81, 38.5, -65.5, 48], 'PA NJ NY CT RI MA VT NH ME'],
  ['western-canada', 'Western Canada', [-130, 48, -95, 60]],
  ['eastern-canada', 'Eastern Canada', [-90, 43, -55, 58]],
  ['mexico', 'Mexico', [-115, 14, -90, 32]],
];

const SUBREGIONS: Place[] = [
  ['cascades', 'Cascades', [-126, 42, -117.5, 49.5], 'WA OR'],
  ['northern-california', 'Northern California', [-125.5, 36, -118.5, 42.3], 'CA'],
  ['southern-california', 'Southern California', [-122, 31.8, -114, 36.8], 'CA'],
  ['great-basin', 'Great Basin', [-120, 36.5, -110.5, 43], 'NV UT'],
  ['desert-southwest', 'Desert Southwest', [-116.5, 30.8, -107.5, 37], 'CA NV AZ'],
  ['northern-rockies', 'Northern Rockies', [-118, 43, -107, 49.3], 'ID MT WY'],
  ['central-rockies', 'Central Rockies', [-111.5, 37.5, -103.5, 43.5], 'UT WY CO'],
  ['southern-rockies', 'Southern Rockies', [-110, 31.5, -103, 38], 'CO NM'],
  ['northern-high-plains', 'Northern High Plains', [-109, 43, -100, 49.3], 'MT WY ND SD'],
  ['central-high-plains', 'Central High Plains', [-105.5, 37, -98, 43.2], 'CO NE KS'],
  ['southern-high-plains', 'Southern High Plains', [-105, 32, -98.5, 37.3], 'NM TX OK'],
  ['west-texas', 'West Texas', [-107, 28.7, -99, 33.3], 'TX'],
  ['south-texas', 'South Texas', [-101.5, 25.5, -94, 31], 'TX'],
  ['oklahoma-north-texas', 'Oklahoma and North Texas', [-101, 31.3, -93.8, 37.3], 'OK TX'],
  ['missouri-valley', 'Missouri Valley', [-100, 37, -91.5, 43.5], 'NE KS IA MO'],
  ['upper-midwest', 'Upper Midwest', [-99.5, 42.5, -89, 49.3], 'ND SD MN WI'],
  ['upper-great-lakes', 'Upper Great Lakes', [-92.5, 41.3, -81.5, 49.2], 'WI MI'],
  ['lower-great-lakes', 'Lower Great Lakes', [-84, 40.3, -74.5, 45.3], 'OH PA NY'],
  ['mid-mississippi-valley', 'Mid-Mississippi Valley', [-94.5, 35, -87, 41.8], 'MO IL AR'],
  ['lower-mississippi-valley', 'Lower Mississippi Valley', [-95, 28.5, -87.5, 35.3], 'AR LA MS'],
  ['ohio-valley', 'Ohio Valley', [-89, 36.5, -79.8, 41.5], 'IN OH KY WV'],
  ['tennessee-valley', 'Tennessee Valley', [-90.3, 33, -82, 37.3], 'TN MS AL'],
  ['deep-south', 'Deep South', [-89.5, 29.3, -81, 34.5], 'AL GA FL'],
  ['florida-peninsula', 'Florida Peninsula', [-85, 24, -78, 30.8], 'FL'],
  ['carolinas', 'Carolinas', [-84, 31.7, -75, 37], 'NC SC'],
  ['chesapeake', 'Chesapeake', [-81, 36.3, -73, 41.2], 'VA MD DE NJ'],
  ['new-england', 'New England', [-75, 40.5, -66.5, 47.6], 'CT RI MA VT NH ME'],
  ['southcentral-alaska', 'Southcentral Alaska', [-156, 57.5, -142, 63.5], 'AK'],
];

function localViews(group: ViewGroup, rows: Place[]): LocalView[] {
  return rows.map(([slug, name, bbox, postalCodes]) => ({
    id: `${group}-${slug}`,
    name,
    group,
    states: postalCodes?.split(' '),
    tier: 'pro',
    satellites: usefulSatellites(bbox),
    grid: {kind: 'local', bbox},
  }));
}

export const LOCAL_VIEWS: LocalView[] = [
  ...localViews('ocean', OCEANS),
  ...localViews('region', REGIONS),
  ...localViews('subregion', SUBREGIONS),
  ...localViews('state', places.states as Place[]),
  ...localViews('metro', places.metros as Place[]),
];
