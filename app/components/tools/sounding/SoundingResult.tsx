import {findNearestIndex} from '@skyperch/app/components/charts/chartGeometry';
import {Hodograph} from '@skyperch/app/components/charts/Hodograph';
import {SkewTChart} from '@skyperch/app/components/charts/skewT/SkewTChart';
import {BOTTOM_PRESSURE} from '@skyperch/app/components/charts/skewT/skewTScale';
import {Segments} from '@skyperch/app/components/content/Choices';
import {InfoButton} from '@skyperch/app/components/content/InfoButton';
import {Column, Row} from '@skyperch/app/components/core';
import {CaptionText, HeavySmallText} from '@skyperch/app/components/text';
import {QueryResult} from '@skyperch/app/components/tools/QueryResult';
import {ParameterRow, WindParameterRows} from '@skyperch/app/components/tools/sounding/ParameterRows';
import {PARCEL_CHOICES, ParcelTable} from '@skyperch/app/components/tools/sounding/ParcelTable';
import {TermLabel} from '@skyperch/app/components/tools/TermLabel';
import {ANALYSIS_TERMS} from '@skyperch/app/content/analysisTerms';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import {formatModelRun} from '@skyperch/app/tools/formatModelRun';
import {useSounding} from '@skyperch/app/tools/toolQueries';
import {useToolState} from '@skyperch/app/tools/useToolState';
import type {Sounding} from '@skyperch/domain/analysis/sounding';
import {formatLatLon} from '@skyperch/domain/geo/formatGeo';
import {analyzeSounding} from '@skyperch/domain/thermodynamics/analyzeSounding';
import {formatHeight, formatSize} from '@skyperch/domain/units';
import {useMemo, useState, type ReactNode} from 'react';

function SoundingDetails({sounding}: {sounding: Sounding}): ReactNode {
  const {levels} = sounding;
  const {parcels, precipitableWaterMm, wind} = useMemo(() => analyzeSounding(levels), [levels]);
  const [units] = useSetting('units');
  const [parcelType, setParcelType] = useToolState('parcelType');
  // A pressure, unlike an index, names the same level after the point moves to higher or lower ground.
  const [cursorPressure, setCursorPressure] = useState(BOTTOM_PRESSURE);
  const pressures = levels.map(level => level.pressure);
  const levelIndex = findNearestIndex(pressures, cursorPressure);
  const selectLevel = (index: number): void => setCursorPressure(pressures[index]);

  return (
    <Column gap={12}>
      <Row borderBottomWidth={1} borderColor="rule" pb={4}>
        <Column flex={1}>
          <HeavySmallText>{`${formatLatLon(sounding)} · elevation ${formatHeight(levels[0].height, units)}`}</HeavySmallText>
          <CaptionText color="text.secondary">{formatModelRun(sounding)}</CaptionText>
        </Column>
        <InfoButton {...ANALYSIS_TERMS.skewT} mr={-12} />
      </Row>
      <SkewTChart levels={levels} parcel={parcels[parcelType]} levelIndex={levelIndex} onSelectLevel={selectLevel} />
      <Segments label="Parcel on the chart" choices={PARCEL_CHOICES} value={parcelType} onChange={setParcelType} flexWrap="wrap" />
      <Column>
        <ParcelTable levels={levels} parcels={parcels} selectedType={parcelType} />
        <ParameterRow term={ANALYSIS_TERMS.precipitableWater} value={formatSize(precipitableWaterMm, units)} />
        {wind && (
          <>
            <Column pb={12} borderTopWidth={1} borderColor="rule">
              <TermLabel term={ANALYSIS_TERMS.hodograph} />
              <Hodograph levels={levels} stormMotion={wind.stormMotion} levelIndex={levelIndex} />
            </Column>
            <WindParameterRows wind={wind} />
          </>
        )}
      </Column>
    </Column>
  );
}

export function SoundingResult(): ReactNode {
  const [[position]] = useToolState('points');
  const query = useSounding(position);
  return (
    <Column px={16} pt={4} pb={8}>
      <QueryResult query={query}>{sounding => <SoundingDetails sounding={sounding} />}</QueryResult>
    </Column>
  );
}
