import {RailButton} from '@skyperch/app/components/viewer/RailButton';
import {COLORS} from '@skyperch/app/theme/colors';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';

/** Ionicons has no ruler. */
const RULER_PATH = 'M2 16 16 2l6 6L8 22zM5.5 12.5l2 2M9 9l3 3M12.5 5.5l2 2';

export function MeasureButton(): ReactNode {
  const {startMode} = useViewer();
  const startMeasuring = (): void => startMode('measure');
  return (
    <RailButton label="Measure" onPress={startMeasuring}>
      <Svg width={22} height={22} viewBox="0 0 24 24" aria-hidden>
        <Path d={RULER_PATH} fill="none" stroke={COLORS.text} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round" />
      </Svg>
    </RailButton>
  );
}
