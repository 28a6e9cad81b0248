import type {ChartPoint} from '@skyperch/app/components/charts/chartGeometry';
import {COLORS} from '@skyperch/app/theme/colors';
import {FONTS, TEXT_STEPS} from '@skyperch/app/theme/typography';
import type {ReactNode} from 'react';
import {Text, type TextAnchor} from 'react-native-svg';

const {fontSize} = TEXT_STEPS.caption;
const CENTER_TO_BASELINE = 0.35 * fontSize;

interface ChartLabelProps extends ChartPoint {
  text: string;
  anchor?: TextAnchor;
  color?: string;
  /** Outlines the text, for labels drawn over lines or fills. */
  hasHalo?: boolean;
}

/** SVG text, vertically centered on `y`. */
export function ChartLabel({x, y, text, anchor = 'middle', color = COLORS['text.faint'], hasHalo = false}: ChartLabelProps): ReactNode {
  const textProps = {x, y: y + CENTER_TO_BASELINE, textAnchor: anchor, fontFamily: FONTS.bold, fontSize};
  return (
    <>
      {hasHalo && (
        <Text {...textProps} stroke={COLORS.page} strokeWidth={3} strokeLinejoin="round">
          {text}
        </Text>
      )}
      <Text {...textProps} fill={color}>
        {text}
      </Text>
    </>
  );
}
