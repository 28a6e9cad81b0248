import {Centered, Icon, type IconName} from '@skyperch/app/components/core';
import type {ReactNode} from 'react';

export function RowIcon({name}: {name: IconName}): ReactNode {
  return (
    <Centered width={36} height={36} radius="button" bg="surface.raised">
      <Icon name={name} size={20} color="accent" />
    </Centered>
  );
}
