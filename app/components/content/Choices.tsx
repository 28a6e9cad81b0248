import {Icon, Row, Tappable, type BoxProps, type TappableProps} from '@skyperch/app/components/core';
import {HeavySmallText} from '@skyperch/app/components/text';
import type {ReactNode} from 'react';

export interface Choice<Value> {
  value: Value;
  label: string;
  locked?: boolean;
}

interface ChoicesProps<Value> extends BoxProps {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface ChoiceButtonProps<Value> extends TappableProps {
  choice: Choice<Value>;
  chosen: boolean;
  onChoose: (value: Value) => void;
}

function ChoiceButton<Value>({choice, chosen, onChoose, ...props}: ChoiceButtonProps<Value>): ReactNode {
  const choose = (): void => onChoose(choice.value);
  const label = choice.locked ? `${choice.label}, needs Pro` : choice.label;
  const look: TappableProps = chosen ? {bg: 'accent.fill', pressedBg: 'accent.pressed'} : {};
  return (
    <Tappable role="radio" aria-label={label} aria-checked={chosen} onPress={choose} flexDirection="row" alignItems="center" gap={4} px={12} radius="pill" {...props} {...look}>
      {choice.locked && <Icon name="lock-closed" size={12} color="warning" />}
      <HeavySmallText color={chosen ? 'text.onFill' : 'text.secondary'}>{choice.label}</HeavySmallText>
    </Tappable>
  );
}

/** One of two to four short choices, in a single pill. */
export function Segments<Value>({label, choices, value, onChange, ...props}: ChoicesProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} bg="surface.raised" radius="pill" {...props}>
      {choices.map(choice => (
        <ChoiceButton key={choice.label} choice={choice} chosen={choice.value === value} onChoose={onChange} flexGrow={1} />
      ))}
    </Row>
  );
}

/** One of many choices, as chips that wrap. */
export function Chips<Value>({label, choices, value, onChange, ...props}: ChoicesProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} flexWrap="wrap" gap={8} {...props}>
      {choices.map(choice => (
        <ChoiceButton key={choice.label} choice={choice} chosen={choice.value === value} onChoose={onChange} bg="surface.raised" />
      ))}
    </Row>
  );
}
