import {ListRow} from '@skyperch/app/components/content/ListRow';
import {ProLock} from '@skyperch/app/components/content/ProLock';
import {Row, type TappableProps} from '@skyperch/app/components/core';
import {CurrentMark} from '@skyperch/app/components/pickers/CurrentMark';
import {CaptionText} from '@skyperch/app/components/text';
import type {AllowedChoices} from '@skyperch/app/viewer/allowedChoices';
import {SATELLITES} from '@skyperch/domain/satellites';
import type {View} from '@skyperch/domain/views/view';
import type {ReactNode} from 'react';

export interface ViewChoosing {
  showing: Pick<AllowedChoices, 'tier' | 'satellite' | 'view'>;
  onChoose: (view: View) => void;
}

interface ViewRowProps extends ViewChoosing, TappableProps {
  view: View;
  detail?: string;
  leading?: ReactNode;
}

// Custom regions share one id, so their boxes tell them apart.
const identityOf = ({id, grid}: View): string => JSON.stringify([id, grid]);

export function ViewRow({view, showing, onChoose, ...props}: ViewRowProps): ReactNode {
  const isCurrent = identityOf(view) === identityOf(showing.view);
  const otherSatellite = view.satellites.includes(showing.satellite) ? undefined : view.satellites.at(0);
  const choose = (): void => onChoose(view);
  const marks = (
    <Row gap={8}>
      {otherSatellite && <CaptionText color="text.faint">Switches to {SATELLITES[otherSatellite].name}</CaptionText>}
      {view.tier === 'pro' && showing.tier !== 'pro' && <ProLock />}
      {isCurrent && <CurrentMark />}
    </Row>
  );
  return <ListRow title={view.name} trailing={marks} onPress={choose} minHeight={48} bg={isCurrent ? 'accent.tint' : 'clear'} {...props} />;
}
