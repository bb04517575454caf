import type { ReactNode } from 'react';

import type { ScreenProps } from '@/services/useAppNavigation';

export function BillScreen(_props: ScreenProps<'Bill'>): ReactNode {
  return null;
}
