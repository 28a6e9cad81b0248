import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {createRing, listPointsAlong} from '@skyperch/domain/geo/greatCircle';
import {createStyledFeature} from '@skyperch/map/annotations/AnnotationLayer';
import type {Marker} from '@skyperch/map/messages/markers';
import {projectBox, projectLine} from '@skyperch/map/projection/geometry';
import type {MapProjection} from '@skyperch/map/projection/projection';
import {COLORS, createCasedLine, getFont} from '@skyperch/map/theme';
import {asArray} from 'ol/color.js';
import type {Coordinate} from 'ol/coordinate.js';
import type Feature from 'ol/Feature.js';
import {Circle as CircleGeometry, GeometryCollection, LineString, MultiLineString, Point, Polygon} from 'ol/geom.js';
import {Circle, Fill, Stroke, Style, Text} from 'ol/style.js';
import type {StyleLike} from 'ol/style/Style.js';

type PointMarker = Exclude<Extract<Marker, {position: LatLon}>, {kind: 'anchor'}>;
type LineMarker = Extract<Marker, {kind: 'line'}>;

// Odd, so that one point is the midpoint.
const LEG_POINTS = 65;
const CIRCLE_SIDES = 72;
const CROSSHAIR = {gap: 5, radius: 13, armLength: 21};
const LABEL_OFFSETS = {handle: 27, crosshair: 38, dot: 21, location: 30, leg: 18};

function createTranslucentFill(color: string): Fill {
  return new Fill({color: [...asArray(color).slice(0, 3), 0.16]});
}

function createDiscStyle(radius: number, color: string): Style[] {
  const borderWidth = radius / 3;
  return [
    new Style({image: new Circle({radius: radius + borderWidth / 2 + 1.25, fill: new Fill({color: COLORS.casing})}), zIndex: 2}),
    new Style({image: new Circle({radius, fill: new Fill({color}), stroke: new Stroke({color: COLORS.text, width: borderWidth})}), zIndex: 2}),
  ];
}

/** Open in the middle, so that the pixel under it shows. */
function createCrosshair([x, y]: Coordinate, color: string, resolution: number): Style[] {
  const arms = [0, 0.5, 1, 1.5].map(halfTurns => {
    const [east, north] = [Math.cos(halfTurns * Math.PI) * resolution, Math.sin(halfTurns * Math.PI) * resolution];
    return new LineString([CROSSHAIR.gap, CROSSHAIR.armLength].map(points => [x + east * points, y + north * points]));
  });
  return createCasedLine(color, 2, {geometry: new GeometryCollection([new CircleGeometry([x, y], CROSSHAIR.radius * resolution), ...arms])});
}

function createPointStyle({kind, color}: PointMarker, coordinate: Coordinate): StyleLike {
  switch (kind) {
    case 'handle':
      return createDiscStyle(8, color ?? COLORS.accent);
    case 'dot':
      return createDiscStyle(4.5, color ?? COLORS.accent);
    case 'location':
      return [new Style({image: new Circle({radius: 20, fill: createTranslucentFill(COLORS.accent)})}), ...createDiscStyle(7, color ?? COLORS.location)];
    case 'crosshair':
      return (_, resolution) => createCrosshair(coordinate, color ?? COLORS.text, resolution);
  }
}

function createLabelFeatures(label: string | undefined, coordinate: Coordinate | null, offset: number): Feature[] {
  if (!label || !coordinate) return [];
  const backing = {backgroundFill: new Fill({color: COLORS.page}), backgroundStroke: new Stroke({color: COLORS.page, width: 8, lineJoin: 'round'}), padding: [0, 2, -1, 3]};
  const text = new Text({text: label, font: getFont(13), fill: new Fill({color: COLORS.text}), offsetY: -offset, ...backing});
  return [createStyledFeature(new Point(coordinate), new Style({text, zIndex: 1.5}))];
}

function createLineFeatures({points, labels, dashed, color = COLORS.accent}: LineMarker, projection: MapProjection): Feature[] {
  const legs = points.slice(1).map((end, index) => listPointsAlong(points[index], end, LEG_POINTS));
  const line = createStyledFeature(new MultiLineString(projectLine(legs.flat(), projection), 'XY'), createCasedLine(color, 2.5, {lineDash: dashed ? [6, 8] : undefined}));
  return [line, ...legs.flatMap((leg, index) => createLabelFeatures(labels?.[index], projection.project(leg[(LEG_POINTS - 1) / 2]), LABEL_OFFSETS.leg))];
}

function createAreaFeature(ring: Coordinate[], color: string = COLORS.accent): Feature {
  return createStyledFeature(new Polygon([ring]), [new Style({fill: createTranslucentFill(color)}), ...createCasedLine(color, 2)]);
}

export function createMarkerFeatures(marker: Marker, projection: MapProjection): Feature[] {
  switch (marker.kind) {
    case 'anchor':
      return [];
    case 'line':
      return createLineFeatures(marker, projection);
    case 'circle':
      return [createAreaFeature(createRing(marker.center, marker.radiusKm, CIRCLE_SIDES).map(projection.projectNearest), marker.color)];
    case 'box':
      return [createAreaFeature(projectBox(marker.bbox, projection), marker.color)];
    default: {
      const coordinate = projection.project(marker.position);
      return coordinate
        ? [createStyledFeature(new Point(coordinate), createPointStyle(marker, coordinate)), ...createLabelFeatures(marker.label, coordinate, LABEL_OFFSETS[marker.kind])]
        : [];
    }
  }
}
