import type { ReactNode } from 'react';

import type { ScreenProps } from '@/services/useAppNavigation';

export function DebateScreen(_props: ScreenProps<'Debate'>): ReactNode {
  return null;
}
