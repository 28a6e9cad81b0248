import {toRectProps, type PlotArea} from '@skyperch/app/components/charts/chartGeometry';
import {COLORS} from '@skyperch/app/theme/colors';
import {RADII} from '@skyperch/app/theme/shapes';
import {useId, type ReactNode} from 'react';
import {ClipPath, Defs, G, Rect} from 'react-native-svg';

/** Draws the plot area's background and clips `children` to it. Paths inside default to unfilled, rounded strokes. */
export function PlotClip({area, children}: {area: PlotArea; children: ReactNode}): ReactNode {
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...toRectProps(area)} rx={RADII.input} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`} fill="none" strokeLinejoin="round" strokeLinecap="round">
        <Rect {...toRectProps(area)} fill={COLORS.page} />
        {children}
      </G>
    </>
  );
}
