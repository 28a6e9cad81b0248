import {Column, Row} from '@skyperch/app/components/core';
import {HeavyCaptionText, HeavySmallText} from '@skyperch/app/components/text';
import {TermLabel} from '@skyperch/app/components/tools/TermLabel';
import {ANALYSIS_TERMS} from '@skyperch/app/content/analysisTerms';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import type {SoundingLevel} from '@skyperch/domain/analysis/sounding';
import type {ParcelType, SoundingAnalysis} from '@skyperch/domain/thermodynamics/analyzeSounding';
import type {LiftedParcel} from '@skyperch/domain/thermodynamics/parcel';
import {interpolateAtPressure} from '@skyperch/domain/thermodynamics/profile';
import {formatHeight, formatNumber, METERS_PER_FOOT, type UnitSystem} from '@skyperch/domain/units';
import type {ReactNode} from 'react';

const ROW_TERMS = ['cape', 'cin', 'lcl', 'lfc', 'el'] as const;
/** Finer steps would claim more precision than the model's levels have. */
const HEIGHT_STEP_METERS: Record<UnitSystem, number> = {metric: 10, imperial: 100 * METERS_PER_FOOT};

export const PARCEL_CHOICES: {value: ParcelType; label: string}[] = [
  {value: 'surface', label: 'Surface'},
  {value: 'mixedLayer', label: 'Mixed layer'},
  {value: 'mostUnstable', label: 'Most unstable'},
];

function formatParcel(parcel: LiftedParcel, levels: SoundingLevel[], units: UnitSystem): Record<(typeof ROW_TERMS)[number], string> {
  function formatLevel(pressure: number | null): string {
    if (pressure === null) return 'None';
    const meters = interpolateAtPressure(levels, pressure, level => level.height) - levels[0].height;
    return formatHeight(Math.round(meters / HEIGHT_STEP_METERS[units]) * HEIGHT_STEP_METERS[units], units);
  }

  const isBuoyantAtTop = parcel.lfcPressure !== null && parcel.elPressure === null;
  return {
    cape: `${formatNumber(parcel.cape)} J/kg`,
    cin: `${formatNumber(parcel.cin)} J/kg`,
    lcl: formatLevel(parcel.lclPressure),
    lfc: formatLevel(parcel.lfcPressure),
    el: isBuoyantAtTop ? 'Off the chart' : formatLevel(parcel.elPressure),
  };
}

interface ParcelTableProps {
  levels: SoundingLevel[];
  parcels: SoundingAnalysis['parcels'];
  selectedType: ParcelType;
}

export function ParcelTable({levels, parcels, selectedType}: ParcelTableProps): ReactNode {
  const [units] = useSetting('units');
  const columns = PARCEL_CHOICES.map(({value, label}) => ({label, isSelected: value === selectedType, texts: formatParcel(parcels[value], levels, units)}));
  return (
    <Column role="table" aria-label="Parcels">
      <Row role="row">
        <TermLabel role="columnheader" term={ANALYSIS_TERMS.parcel} flex={0.85} />
        {columns.map(({label, isSelected}) => (
          <HeavyCaptionText key={label} role="columnheader" flex={1} align="right" color={isSelected ? 'accent' : 'text.faint'}>
            {label}
          </HeavyCaptionText>
        ))}
      </Row>
      {ROW_TERMS.map(term => (
        <Row key={term} role="row" borderTopWidth={1} borderColor="rule">
          <TermLabel role="rowheader" term={ANALYSIS_TERMS[term]} flex={0.85} />
          {columns.map(({label, isSelected, texts}) => (
            <HeavySmallText key={label} role="cell" flex={1} align="right" color={isSelected ? 'text' : 'text.faint'}>
              {texts[term]}
            </HeavySmallText>
          ))}
        </Row>
      ))}
    </Column>
  );
}
