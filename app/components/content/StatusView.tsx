import {StatusArt, type StatusArtName} from '@skyperch/app/components/content/StatusArt';
import {Centered, Column} from '@skyperch/app/components/core';
import {BodyText, DisplayText, TitleText} from '@skyperch/app/components/text';
import type {ReactNode} from 'react';

interface StatusViewProps {
  art: StatusArtName;
  headline: string;
  message: string;
  /** The smaller form, for a sheet or a card. */
  inline?: boolean;
  /** At most two buttons. */
  children?: ReactNode;
}

export function StatusView({art, headline, message, inline = false, children}: StatusViewProps): ReactNode {
  const Headline = inline ? TitleText : DisplayText;
  return (
    <Centered flexGrow={1} gap={12} p={inline ? 16 : 32}>
      <StatusArt name={art} height={inline ? 80 : 160} />
      <Headline role="heading" align="center">
        {headline}
      </Headline>
      <BodyText color="text.secondary" align="center" maxWidth={400}>
        {message}
      </BodyText>
      <Column gap={8} mt={4} width="100%" maxWidth={320}>
        {children}
      </Column>
    </Centered>
  );
}
