// Rewrites map/data. Usage: tsx map/scripts/convertBoundaries.ts DIR, where DIR holds Natural Earth's `physical` and `cultural` 1:10m shapefiles.
import {listCities} from '@skyperch/map/scripts/cities';
import {bundleLines, clampPolygons, clipLines, toTopology} from '@skyperch/map/scripts/topology';
import type {Feature, Geometry} from 'geojson';
import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {read} from 'shapefile';
import {mesh} from 'topojson-client';
import {topology} from 'topojson-server';
import type {GeometryCollection, GeometryObject, Topology} from 'topojson-specification';

interface Attributes {
  featurecla: string;
  scalerank: number;
  min_zoom: number;
  adm0_a3: string;
  continent: string;
  level: string | null;
  type: string;
  sov_a3: string;
}
type Row = Feature<Geometry, Attributes>;

const directory = process.argv.at(2);
if (!directory) throw new Error("Missing argument DIR: the directory of Natural Earth's shapefiles.");

async function readNaturalEarth(name: string): Promise<Row[]> {
  const {features} = await read(`${directory}/${name}.shp`);
  return features.filter(row => row.geometry) as Row[];
}

async function writeDataFile(name: string, data: unknown): Promise<void> {
  const text = JSON.stringify(data);
  await writeFile(join(import.meta.dirname, `../data/${name}.mapdata`), text);
  console.log(`${name}.mapdata: ${Math.round(text.length / 1000)} kB`);
}

function selectGeometries(rows: Row[], predicate: (attributes: Attributes) => boolean = () => true): Geometry[] {
  return rows.filter(row => predicate(row.properties)).map(row => row.geometry);
}

function toLineGroups(shapes: Geometry[]): Geometry[] {
  return bundleLines(shapes.flatMap(clipLines));
}

const census = JSON.parse(await readFile(new URL(import.meta.resolve('us-atlas/counties-10m.json')), 'utf8')) as Topology<{counties: GeometryCollection}>;
const getStateCode = (county: GeometryObject): string => String(county.id).slice(0, 2);
const countyLines = mesh(census, census.objects.counties, (one, other) => one !== other && getStateCode(one) === getStateCode(other));
const stateLines = mesh(census, census.objects.counties, (one, other) => getStateCode(one) !== getStateCode(other));
await writeDataFile('counties', toTopology({counties: toLineGroups([countyLines])}, 0.2));

const provinceRows = await readNaturalEarth('cultural/ne_10m_admin_1_states_provinces_lakes');
const provinces = topology({all: {type: 'GeometryCollection', geometries: selectGeometries(provinceRows, row => ['CAN', 'MEX'].includes(row.adm0_a3))} as Geometry});
const provinceLines = mesh(provinces, provinces.objects.all as GeometryObject, (one, other) => one !== other);
const nationLines = selectGeometries(await readNaturalEarth('cultural/ne_10m_admin_0_boundary_lines_land'));
await writeDataFile('states', toTopology({states: toLineGroups([stateLines, provinceLines, ...nationLines])}, 0.5, 2.5));

const land = await readNaturalEarth('physical/ne_10m_land');
const lakes = await readNaturalEarth('physical/ne_10m_lakes');
const realLand = selectGeometries(land, row => !row.featurecla?.startsWith('Null'));
const largeLakes = selectGeometries(lakes, row => row.min_zoom <= 2);
await writeDataFile(
  'world',
  toTopology({land: realLand.flatMap(clampPolygons), lakes: largeLakes.flatMap(clampPolygons), coasts: toLineGroups([...realLand, ...largeLakes])}, 4, 8),
);
const allLakes = selectGeometries(lakes, row => row.min_zoom <= 6);
await writeDataFile('shores', toTopology({coasts: toLineGroups([...realLand, ...allLakes])}, 0.4, 2.2));

const roads = (await readNaturalEarth('cultural/ne_10m_roads')).filter(({properties}) => properties.continent.startsWith('North America') && properties.featurecla === 'Road');
const isMajor = (road: Attributes): boolean => (road.sov_a3 === 'USA' ? road.level === 'Interstate' : road.type === 'Major Highway');
await writeDataFile('roads', toTopology({major: toLineGroups(selectGeometries(roads, isMajor)), minor: toLineGroups(selectGeometries(roads, road => !isMajor(road)))}, 0.6, 1.5));

const rivers = await readNaturalEarth('physical/ne_10m_rivers_lake_centerlines');
await writeDataFile(
  'rivers',
  toTopology({major: toLineGroups(selectGeometries(rivers, river => river.scalerank <= 5)), minor: toLineGroups(selectGeometries(rivers, river => river.scalerank > 5))}, 0.7, 3),
);

await writeDataFile('cities', listCities());
