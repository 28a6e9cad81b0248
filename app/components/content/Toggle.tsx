import {Box, Column, Tappable, type TappableProps} from '@skyperch/app/components/core';
import {BodyText, SmallText} from '@skyperch/app/components/text';
import type {ReactNode} from 'react';

interface ToggleProps extends TappableProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A labeled switch whose whole row is the target. */
export function Toggle({label, detail, value, onChange, ...props}: ToggleProps): ReactNode {
  const flip = (): void => onChange(!value);
  return (
    <Tappable role="switch" aria-label={label} aria-checked={value} onPress={flip} flexDirection="row" alignItems="center" gap={12} px={16} py={8} {...props}>
      <Column flex={1}>
        <BodyText>{label}</BodyText>
        {detail !== undefined && <SmallText color="text.secondary">{detail}</SmallText>}
      </Column>
      <Box width={46} p={3} radius="pill" bg={value ? 'accent.fill' : 'border'} alignItems={value ? 'flex-end' : 'flex-start'}>
        <Box width={22} height={22} radius="pill" bg="text.onFill" />
      </Box>
    </Tappable>
  );
}
