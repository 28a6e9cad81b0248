import {Chips} from '@skyperch/app/components/content/Choices';
import {IconButton} from '@skyperch/app/components/content/IconButton';
import {Column, Row, type BoxProps} from '@skyperch/app/components/core';
import {BoldBodyText, SmallText} from '@skyperch/app/components/text';
import type {ActiveLayer} from '@skyperch/app/layers/layerStates';
import {usePaneLayers} from '@skyperch/app/layers/usePaneLayers';
import type {ReactNode} from 'react';

const STANDARD_LEVELS = [1000, 925, 850, 700, 500, 400, 300, 250, 200, 100];

interface LevelControlProps {
  /** In hPa, from the ground up. */
  levels: readonly number[];
  level: number;
  onChange: (level: number) => void;
}

/** A stepper and not a slider, because each level that a slider passed would make the server read a model field. */
function LevelControl({levels, level, onChange}: LevelControlProps): ReactNode {
  const index = levels.indexOf(level);
  const stepDown = (): void => onChange(levels[index - 1]);
  const stepUp = (): void => onChange(levels[index + 1]);
  const choices = STANDARD_LEVELS.map(value => ({value, label: String(value)}));
  return (
    <>
      <Row>
        <SmallText color="text.secondary" flex={1}>
          Pressure level
        </SmallText>
        <IconButton icon="arrow-down" size={18} bg="surface.raised" label="Next level down" disabled={index === 0} onPress={stepDown} />
        <BoldBodyText aria-live="polite" minWidth={92} align="center">
          {level} hPa
        </BoldBodyText>
        <IconButton icon="arrow-up" size={18} bg="surface.raised" label="Next level up" disabled={index === levels.length - 1} onPress={stepUp} />
      </Row>
      <Chips label="Pressure level in hPa" choices={choices} value={level} onChange={onChange} />
    </>
  );
}

/** Selects a layer's variable and pressure level. Renders nothing for a layer without variables. */
export function VariableControls({activeLayer: {layer, variable, level}, ...props}: BoxProps & {activeLayer: ActiveLayer}): ReactNode {
  const {updateLayer} = usePaneLayers();
  if (!layer.variables || !variable) return null;

  const choices = layer.variables.map(({id, name}) => ({value: id, label: name}));
  const setVariable = (variableId: string): void => updateLayer(layer, {variable: variableId});
  const setLevel = (newLevel: number): void => updateLayer(layer, {level: newLevel});
  return (
    <Column role="group" aria-label={`${layer.name} options`} gap={8} {...props}>
      {choices.length > 1 && <Chips label="Variable" choices={choices} value={variable.id} onChange={setVariable} />}
      {variable.levels && level !== undefined && <LevelControl levels={variable.levels} level={level} onChange={setLevel} />}
    </Column>
  );
}
