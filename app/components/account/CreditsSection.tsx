import {AccountSection} from '@skyperch/app/components/account/AccountSection';
import {ListRow} from '@skyperch/app/components/content/ListRow';
import {Column, Icon} from '@skyperch/app/components/core';
import {BoldSmallText, SmallText} from '@skyperch/app/components/text';
import {listDataCredits} from '@skyperch/app/content/account';
import {useDisclosure} from '@skyperch/app/hooks/useDisclosure';
import type {ReactNode} from 'react';

export function CreditsSection(): ReactNode {
  const {isOpen, open, close} = useDisclosure();
  const chevron = <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color="text.faint" />;
  return (
    <AccountSection title="About">
      <ListRow
        title="Data credits"
        detail="NOAA, Natural Earth, US Census Bureau, GeoNames (CC BY 4.0) and others"
        trailing={chevron}
        aria-expanded={isOpen}
        borderBottomWidth={isOpen ? 1 : 0}
        onPress={isOpen ? close : open}
      />
      {isOpen && (
        <Column gap={12} p={16}>
          {listDataCredits().map(({source, usage}) => (
            <Column key={source}>
              <BoldSmallText>{source}</BoldSmallText>
              <SmallText color="text.secondary">{usage}</SmallText>
            </Column>
          ))}
          <SmallText color="text.faint">None of these sources endorses Skyperch. Data can be late or missing, so always have another way to get warnings.</SmallText>
        </Column>
      )}
    </AccountSection>
  );
}
