import type { ReactNode } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Card } from '@/components/primitives/Card';
import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import type { ScreenProps } from '@/services/useAppNavigation';
import { LEGAL_DOCUMENTS } from '@/settings/legalDocuments';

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
