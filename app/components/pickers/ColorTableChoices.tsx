import {OptionCard} from '@skyperch/app/components/content/OptionCard';
import {Row} from '@skyperch/app/components/core';
import {ColorBar} from '@skyperch/app/components/legend/ColorScale';
import {COLOR_TABLE_NAMES} from '@skyperch/app/content/products';
import {colorTableIdSchema, type ColorTableChoice, type ColorTableId} from '@skyperch/domain/colors/enhancements';
import type {ReactNode} from 'react';

interface ColorTableChoicesProps {
  tables: ColorTableChoice;
  chosen: ColorTableId;
  onChoose: (id: ColorTableId) => void;
}

function ColorTableCard({id, tables, chosen, onChoose}: ColorTableChoicesProps & {id: ColorTableId}): ReactNode {
  const selectTable = (): void => onChoose(id);
  return (
    <OptionCard label={COLOR_TABLE_NAMES[id]} isSelected={id === chosen} onPress={selectTable} flexBasis={150} flexGrow={1} gap={4} px={10} pt={10} pb={6}>
      <ColorBar table={tables[id]} />
    </OptionCard>
  );
}

export function ColorTableChoices(props: ColorTableChoicesProps): ReactNode {
  return (
    <Row role="radiogroup" aria-label="Color table" alignItems="stretch" flexWrap="wrap" gap={8} px={16}>
      {colorTableIdSchema.options.map(id => (
        <ColorTableCard key={id} id={id} {...props} />
      ))}
    </Row>
  );
}
