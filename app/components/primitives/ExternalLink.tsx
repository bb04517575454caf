import type { ReactNode } from 'react';

import { openWebPage } from '@/services/deviceActions';
import { Button } from './Button';

interface Props {
  label: string;
  url: string;
}

/** Opens `url` in the in-app browser. */
export function ExternalLink({ label, url }: Props): ReactNode {
  return (
    <Button variant="tinted" icon="open-outline" label={label} onPress={() => openWebPage(url)} />
  );
}
