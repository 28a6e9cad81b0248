import {useNavigation} from '@react-navigation/native';
import {Chips, type Choice} from '@skyperch/app/components/content/Choices';
import {LabeledSlider} from '@skyperch/app/components/content/LabeledSlider';
import {Sheet} from '@skyperch/app/components/content/Sheet';
import {Column} from '@skyperch/app/components/core';
import {CapitalsText} from '@skyperch/app/components/text';
import {MapNotice} from '@skyperch/app/components/viewer/MapNotice';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import {useAllowedChoices, useViewer} from '@skyperch/app/viewer/useViewer';
import {TIER_LIMITS} from '@skyperch/domain/tiers';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';

const {free, pro} = TIER_LIMITS;

const LENGTHS = {
  loopFrames: {
    label: 'Frames',
    limit: 'frames',
    steps: [6, 12, 20, 50, 100],
    name: String,
    proHint: `Free loops stop at ${free.frames} frames. Pro plays up to ${pro.frames}.`,
  },
  loopHours: {
    label: 'Hours back',
    limit: 'archiveHours',
    steps: [0, 1, 2, 3, 6, 12, 24, 48],
    name: (hours: number) => (hours === 0 ? 'Newest' : `${hours} h`),
    proHint: `Free loops reach back ${free.archiveHours} hours. Pro reaches ${pro.archiveHours}.`,
  },
} as const;

function LengthChoice({field}: {field: keyof typeof LENGTHS}): ReactNode {
  const {label, limit, steps, name, proHint} = LENGTHS[field];
  const navigation = useNavigation();
  const viewer = useViewer();
  const {tier, [field]: allowed} = useAllowedChoices();
  const asked = useStore(viewer.choices, choices => choices[field]);
  const values = [...new Set([...steps, allowed])].sort((first, second) => first - second);
  const choices = values.map((value): Choice<number> => ({value, label: name(value), locked: value > TIER_LIMITS[tier][limit]}));
  const choose = (value: number): void => viewer.choose({[field]: value});
  const openPaywall = (): void => navigation.navigate('paywall');
  return (
    <Column gap={8}>
      <CapitalsText color="text.secondary">{label}</CapitalsText>
      <Chips label={label} choices={choices} value={allowed} onChange={choose} />
      {asked > allowed && <MapNotice icon="lock-closed" message={proHint} action="See Pro" onAction={openPaywall} bg="warning.tint" borderWidth={0} />}
    </Column>
  );
}

export function LoopSheet(): ReactNode {
  const {closeSheet} = useViewer();
  const [fps, setFps] = useSetting('fps');
  return (
    <Sheet title="Loop" onClose={closeSheet}>
      <Column gap={16} p={16}>
        <LengthChoice field="loopFrames" />
        <LengthChoice field="loopHours" />
        <LabeledSlider label="Speed" valueText={`${fps} fps`} value={fps} min={1} max={10} step={1} onChange={setFps} />
      </Column>
    </Sheet>
  );
}
