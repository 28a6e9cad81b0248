import {Row} from '@skyperch/app/components/core';
import {HeavySmallText} from '@skyperch/app/components/text';
import {TermLabel} from '@skyperch/app/components/tools/TermLabel';
import {ANALYSIS_TERMS, type AnalysisTerm} from '@skyperch/app/content/analysisTerms';
import type {WindParameters} from '@skyperch/domain/thermodynamics/analyzeSounding';
import {getWindDirection, getWindSpeed} from '@skyperch/domain/thermodynamics/wind';
import {formatNumber} from '@skyperch/domain/units';
import type {ReactNode} from 'react';

export function ParameterRow({term, label = term.title, value}: {term: AnalysisTerm; label?: string; value: string}): ReactNode {
  return (
    <Row justifyContent="space-between" gap={8} borderTopWidth={1} borderColor="rule">
      <TermLabel term={{...term, title: label}} />
      <HeavySmallText>{value}</HeavySmallText>
    </Row>
  );
}

export function WindParameterRows({wind}: {wind: WindParameters}): ReactNode {
  const {shear, helicity, stormMotion} = ANALYSIS_TERMS;
  return (
    <>
      <ParameterRow term={shear} label="0–1 km shear" value={`${formatNumber(wind.shear1Km)} kt`} />
      <ParameterRow term={shear} label="0–6 km shear" value={`${formatNumber(wind.shear6Km)} kt`} />
      <ParameterRow term={helicity} label="0–1 km helicity" value={`${formatNumber(wind.helicity1Km)} m²/s²`} />
      <ParameterRow term={helicity} label="0–3 km helicity" value={`${formatNumber(wind.helicity3Km)} m²/s²`} />
      <ParameterRow term={stormMotion} value={`From ${formatNumber(getWindDirection(wind.stormMotion))}° at ${formatNumber(getWindSpeed(wind.stormMotion))} kt`} />
    </>
  );
}
