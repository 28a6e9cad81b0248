import {Row, Tappable} from '@skyperch/app/components/core';
import {ColorBar} from '@skyperch/app/components/legend/ColorScale';
import {BoldSmallText} from '@skyperch/app/components/text';
import {COLOR_TABLE_NAMES} from '@skyperch/app/content/products';
import {colorTableIdSchema, type ColorTableChoice, type ColorTableId} from '@skyperch/domain/colors/enhancements';
import type {ReactNode} from 'react';

interface ColorTableChoicesProps {
  tables: ColorTableChoice;
  chosen: ColorTableId;
  onChoose: (id: ColorTableId) => void;
}

function ColorTableCard({id, tables, chosen, onChoose}: ColorTableChoicesProps & {id: ColorTableId}): ReactNode {
  const isChosen = id === chosen;
  const choose = (): void => onChoose(id);
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      onPress={choose}
      flexBasis={150}
      flexGrow={1}
      gap={4}
      px={10}
      pt={10}
      pb={6}
      radius="button"
      borderWidth={2}
      borderColor={isChosen ? 'accent' : 'surface.raised'}
      bg="surface.raised">
      <ColorBar table={tables[id]} />
      <BoldSmallText color={isChosen ? 'accent' : 'text'}>{COLOR_TABLE_NAMES[id]}</BoldSmallText>
    </Tappable>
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
