import {AccountSection} from '@skyperch/app/components/account/AccountSection';
import {type Choice, Segments} from '@skyperch/app/components/content/Choices';
import {SmallText} from '@skyperch/app/components/text';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import type {UnitSystem} from '@skyperch/domain/units';
import type {ReactNode} from 'react';

const UNIT_CHOICES: Choice<UnitSystem>[] = [
  {value: 'imperial', label: 'Imperial'},
  {value: 'metric', label: 'Metric'},
];

const UNIT_EXAMPLES: Record<UnitSystem, string> = {imperial: '°F, miles, mph, feet and inches', metric: '°C, kilometers, km/h, meters and millimeters'};

export function UnitsSection(): ReactNode {
  const [units, setUnits] = useSetting('units');
  return (
    <AccountSection title="Units" gap={8} p={16}>
      <Segments label="Units" choices={UNIT_CHOICES} value={units} onChange={setUnits} />
      <SmallText color="text.secondary" align="center">
        {UNIT_EXAMPLES[units]}
      </SmallText>
    </AccountSection>
  );
}
