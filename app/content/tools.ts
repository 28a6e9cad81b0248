import type {ModeName} from '@skyperch/app/stores/viewerSession';

export const TOOL_NAMES = ['inspector', 'sounding', 'crossSection', 'timeSeries', 'followStorm'] as const satisfies ModeName[];
export type ToolName = (typeof TOOL_NAMES)[number];

interface ToolText {
  title: string;
  description: string;
  /** One prompt for each point that the tool needs. */
  prompts: string[];
}

export const TOOL_TEXT: Record<ToolName, ToolText> = {
  inspector: {
    title: 'Pixel inspector',
    description: 'Read the exact temperature or reflectance of any pixel, and its cloud-top height.',
    prompts: ['Tap the map, then drag the crosshair.'],
  },
  sounding: {
    title: 'Sounding',
    description: 'Plot a skew-T and hodograph for any point, with CAPE, CIN, shear and helicity.',
    prompts: ['Tap the map where you want a sounding.'],
  },
  crossSection: {
    title: 'Cross-section',
    description: 'Slice the atmosphere along a line to see fronts, jets and moisture by height.',
    prompts: ['Tap where the line starts.', 'Now tap where the line ends.'],
  },
  timeSeries: {
    title: 'Time series',
    description: 'Chart the coldest cloud top near a point, and see how fast it is cooling.',
    prompts: ['Tap the place you want to chart.'],
  },
  followStorm: {
    title: 'Follow a storm',
    description: 'Track a cold top through the loop for its path, speed, heading and trend.',
    prompts: ['Tap the cold top of a storm.'],
  },
};
