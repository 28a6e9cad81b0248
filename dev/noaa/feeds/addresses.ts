const SPC = 'www.spc.noaa.gov';
const AWC = 'aviationweather.gov';

/** Where the agencies publish. Written out apart from the server's addresses, so that a slip in either one shows. */
export const FEED_ADDRESSES = {
  alerts: 'api.weather.gov/alerts/active',
  pastAlerts: 'api.weather.gov/alerts',
  zones: 'api.weather.gov/zones/',
  discussionIndex: `${SPC}/products/md/ActiveMD.kmz`,
  discussion: (number: string): string => `${SPC}/products/md/md${number}.txt`,
  outlook: (day: number, kind: string): string => `${SPC}/products/outlook/day${day}otlk_${kind}.lyr.geojson`,
  stormReports: (date: string): string => `${SPC}/climo/reports/${date}_rpts_filtered.csv`,
  surface: 'tgftp.nws.noaa.gov/data/raw/as/asus02.kwbc.cod.sus.txt',
  metars: `${AWC}/data/cache/metars.cache.xml.gz`,
  tafs: `${AWC}/data/cache/tafs.cache.xml.gz`,
  aviation: (product: string): string => `${AWC}/api/data/${product}`,
  /** The first is NOAA-20 over the lower 48. */
  fires: ['USA_contiguous_and_Hawaii', 'Alaska', 'Canada', 'Central_America'].flatMap(region =>
    [1, 2].map(flight => `firms.modaps.eosdis.nasa.gov/data/active_fire/noaa-${19 + flight}-viirs-c2/csv/J${flight}_VIIRS_C2_${region}_24h.csv`),
  ),
  cyclones: 'www.nhc.noaa.gov/CurrentStorms.json',
  cycloneLayer: (layer: number): string => `mapservices.weather.noaa.gov/tropical/rest/services/tropical/NHC_tropical_weather_summary/MapServer/${layer}/query`,
  tropicalOutlook: (basin: string): string => `www.nhc.noaa.gov/xgtwo/gtwo_${basin}.kmz`,
  probSevere: 'noaa-mrms-pds.s3.amazonaws.com/ProbSevere/',
};
