import {Box, Icon} from '@skyperch/app/components/core';
import type {ReactNode} from 'react';

export function CurrentMark(): ReactNode {
  return (
    <Box accessible role="img" aria-label="Showing now">
      <Icon name="checkmark" color="accent" />
    </Box>
  );
}
