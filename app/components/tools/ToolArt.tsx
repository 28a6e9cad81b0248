import type {ToolName} from '@skyperch/app/content/tools';
import {CHART_COLORS} from '@skyperch/app/theme/chartColors';
import {COLORS} from '@skyperch/app/theme/colors';
import type {ReactNode} from 'react';
import Svg, {G, Path, Rect, type PathProps} from 'react-native-svg';

const VIEW_BOX_SIZE = 96;
const GRID_STYLE: PathProps = {stroke: CHART_COLORS.grid, strokeWidth: 1};

const PATHS: Record<ToolName, PathProps[]> = {
  inspector: [
    {d: 'M10 58C6 36 26 20 50 17s44 6 40 24S72 72 50 79 13 76 10 58z', fill: COLORS['accent.tint']},
    {d: 'M20 56c-2-15 12-26 29-28s28 4 25 16-12 21-27 25-25 0-27-13z', fill: COLORS['accent.pressed']},
    {d: 'M30 54c-1-9 7-15 16-16s15 3 14 10-7 12-15 14-14-1-15-8z', fill: COLORS.accent},
    {d: 'M44 38a13 13 0 1 0 .01 0zM44 29v15M44 58v15M22 51h15M51 51h15', stroke: COLORS.text},
  ],
  sounding: [
    {d: 'M0 24h96M0 48h96M0 72h96M0 40L40 0M0 72L72 0M8 96L96 8M40 96l56-56M72 96l24-24', ...GRID_STYLE},
    {d: 'M64 66C70 48 64 30 48 18l-5 8 6 20z', fill: CHART_COLORS.cape},
    {d: 'M64 66C70 48 64 30 48 18', stroke: CHART_COLORS.parcel, strokeWidth: 1.5, strokeDasharray: '3 4'},
    {d: 'M70 88l-9-14 3-8-15-20-6-20L54 8', stroke: CHART_COLORS.temperature},
    {d: 'M50 88l2-13-19-9 1-14-11-14 4-14-6-16', stroke: CHART_COLORS.dewpoint},
  ],
  crossSection: [
    {d: 'M0 40C30 40 44 12 96 10v86H0z', fill: COLORS['accent.tint']},
    {d: 'M0 58C34 58 48 28 96 26v70H0z', fill: COLORS['accent.pressed']},
    {d: 'M0 76C40 76 52 44 96 42v54H0z', fill: COLORS.accent},
    {d: 'M30 96C54 84 60 60 96 58v38z', fill: COLORS.warning},
    {d: 'M-2 78l12-10 8 6 9-9 15 17 22 5 34 2v9H-2z', fill: CHART_COLORS.terrain, stroke: CHART_COLORS.terrainEdge, strokeWidth: 1.5},
  ],
  timeSeries: [
    {d: 'M0 24h96M0 48h96M0 72h96', ...GRID_STYLE},
    {d: 'M8 20l12 3 10-1 10 13 10 23 12 12 12 6 14-3', stroke: COLORS.accent},
    {d: 'M62 10v76', stroke: COLORS['text.secondary'], strokeWidth: 1.5},
    {d: 'M62 65a5 5 0 1 0 .01 0z', fill: COLORS.text},
  ],
  followStorm: [
    {d: 'M44 44c-3-14 10-25 26-28s26 3 21 15-13 22-26 25-19-2-21-12z', fill: COLORS['accent.pressed']},
    {d: 'M63 31a8 8 0 1 0 .01 0z', fill: COLORS.accent},
    {d: 'M13 82l12-15 15-13 11-7', stroke: COLORS.warning},
    {d: 'M13 82h.01M25 67h.01M40 54h.01', stroke: COLORS.warning, strokeWidth: 7},
    {d: 'M63 25a14 14 0 1 0 .01 0z', stroke: COLORS.text},
  ],
};

/** A decorative drawing of a tool's result. */
export function ToolArt({tool, size}: {tool: ToolName; size: number}): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`} aria-hidden>
      <Rect width={VIEW_BOX_SIZE} height={VIEW_BOX_SIZE} fill={COLORS.page} />
      <G fill="none" strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        {PATHS[tool].map(path => (
          <Path key={path.d} {...path} />
        ))}
      </G>
    </Svg>
  );
}
