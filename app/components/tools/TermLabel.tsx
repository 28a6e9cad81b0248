import {InfoButton} from '@skyperch/app/components/content/InfoButton';
import {Row, type BoxProps} from '@skyperch/app/components/core';
import {SmallText} from '@skyperch/app/components/text';
import type {AnalysisTerm} from '@skyperch/app/content/analysisTerms';
import type {ReactNode} from 'react';

interface TermLabelProps extends BoxProps {
  term: AnalysisTerm;
  label?: string;
}

/** A label followed by an info icon that explains its term. */
export function TermLabel({term, label = term.title, ...props}: TermLabelProps): ReactNode {
  return (
    <Row flexShrink={1} {...props}>
      <SmallText color="text.secondary" flexShrink={1}>
        {label}
      </SmallText>
      <InfoButton {...term} mx={-8} />
    </Row>
  );
}
