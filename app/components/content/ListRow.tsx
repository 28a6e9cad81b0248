import {Column, Icon, Tappable, type TappableProps} from '@skyperch/app/components/core';
import {BodyText, SmallText} from '@skyperch/app/components/text';
import type {ColorToken} from '@skyperch/app/theme/colors';
import type {ReactNode} from 'react';

interface ListRowProps extends TappableProps {
  title: string;
  titleColor?: ColorToken;
  detail?: string;
  leading?: ReactNode;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
}

export function ListRow({title, titleColor, detail, leading, trailing = <Icon name="chevron-forward" size={16} color="text.faint" />, ...props}: ListRowProps): ReactNode {
  return (
    <Tappable flexDirection="row" alignItems="center" gap={12} px={16} py={10} borderBottomWidth={1} borderColor="rule" {...props}>
      {leading}
      <Column flex={1}>
        <BodyText color={titleColor}>{title}</BodyText>
        {detail !== undefined && <SmallText color="text.secondary">{detail}</SmallText>}
      </Column>
      {trailing}
    </Tappable>
  );
}
