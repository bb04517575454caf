import type { ReactNode } from 'react';

import { Note } from '@/components/primitives/Note';
import { type Coverage, describeOmissions } from '@/summary/coverage';

/** Names the sources and dates that the figures beside it leave out. */
export function OmissionNote({ coverages }: { coverages: Coverage[] }): ReactNode {
  const text = describeOmissions(coverages);
  return text && <Note icon="alert-circle-outline" color="warning" text={text} />;
}
