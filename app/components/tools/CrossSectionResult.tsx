import {CrossSectionChart, type CrossSectionCursor} from '@skyperch/app/components/charts/crossSection/CrossSectionChart';
import {Chips} from '@skyperch/app/components/content/Choices';
import {Column} from '@skyperch/app/components/core';
import {QueryResult} from '@skyperch/app/components/tools/QueryResult';
import {TermLabel} from '@skyperch/app/components/tools/TermLabel';
import {ANALYSIS_TERMS} from '@skyperch/app/content/analysisTerms';
import {useMapMarkers} from '@skyperch/app/map/useMap';
import {COLORS} from '@skyperch/app/theme/colors';
import {formatModelRun} from '@skyperch/app/tools/formatModelRun';
import {useCrossSection} from '@skyperch/app/tools/toolQueries';
import {useToolState} from '@skyperch/app/tools/useToolState';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import {CROSS_SECTION_VARIABLES, crossSectionVariableSchema, type CrossSection} from '@skyperch/domain/analysis/crossSection';
import type {Marker} from '@skyperch/map/messages/markers';
import {useMemo, useState, type ReactNode} from 'react';

const INITIAL_CURSOR_PRESSURE = 500;
const VARIABLE_CHOICES = crossSectionVariableSchema.options.map(value => ({value, label: CROSS_SECTION_VARIABLES[value].name}));

function CrossSectionDetails({section}: {section: CrossSection}): ReactNode {
  const [cursor, setCursor] = useState<CrossSectionCursor>({column: Math.floor(section.positions.length / 2), pressure: INITIAL_CURSOR_PRESSURE});
  const position = section.positions[cursor.column];
  const markers = useMemo((): Marker[] => [{id: 'cross-section-cursor', kind: 'dot', position, color: COLORS.warning}], [position]);
  useMapMarkers(useViewer().map, markers);
  return (
    <>
      <CrossSectionChart section={section} cursor={cursor} onMoveCursor={setCursor} />
      <TermLabel term={ANALYSIS_TERMS.crossSection} label={formatModelRun(section)} justifyContent="space-between" />
    </>
  );
}

export function CrossSectionResult(): ReactNode {
  const [line] = useToolState('points');
  const [variable, setVariable] = useToolState('crossSectionVariable');
  const query = useCrossSection(line, variable);
  return (
    <Column px={16} pt={8} pb={16}>
      {/* The key resets the cursor, whose column index is valid for one column count only. */}
      <QueryResult query={query}>{section => <CrossSectionDetails key={section.positions.length} section={section} />}</QueryResult>
      <Chips label="Variable" choices={VARIABLE_CHOICES} value={variable} onChange={setVariable} />
    </Column>
  );
}
