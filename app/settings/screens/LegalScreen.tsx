import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/ScrollScreen';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { LEGAL_DOCUMENTS } from '../legalDocuments';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactNode {
  return (
    <ScrollScreen>
      {LEGAL_DOCUMENTS[route.params.document].sections.map(({ heading, text }) => (
        <Card key={heading}>
          <AppText role="heading" variant="cardTitle">
            {heading}
          </AppText>
          <AppText selectable>{text}</AppText>
        </Card>
      ))}
    </ScrollScreen>
  );
}
