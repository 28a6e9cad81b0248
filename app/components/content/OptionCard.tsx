import {Tappable, type TappableProps} from '@skyperch/app/components/core';
import {BoldSmallText} from '@skyperch/app/components/text';
import type {ReactNode} from 'react';

interface OptionCardProps extends TappableProps {
  label: string;
  isSelected: boolean;
}

/** A radio button that shows its children above `label`. */
export function OptionCard({label, isSelected, children, ...props}: OptionCardProps): ReactNode {
  return (
    <Tappable role="radio" aria-checked={isSelected} radius="card" bg="surface.raised" borderWidth={2} borderColor={isSelected ? 'accent' : 'surface.raised'} {...props}>
      {children}
      <BoldSmallText color={isSelected ? 'accent' : 'text'}>{label}</BoldSmallText>
    </Tappable>
  );
}
