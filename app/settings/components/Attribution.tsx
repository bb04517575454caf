import type { ReactNode } from 'react';

import { ListCard } from '@/components/primitives/Card';
import type { IconName } from '@/components/primitives/Icon';
import { ListRow } from '@/components/primitives/ListRow';
import { openWebPage } from '@/services/deviceActions';
import { LICENCE_STATEMENT, SOURCES_STATEMENT } from '@/settings/legalDocuments';

const CREDITS: { icon: IconName; title: string; subtitle: string; url: string }[] = [
  {
    icon: 'document-text-outline',
    title: 'Licence',
    subtitle: LICENCE_STATEMENT,
    url: 'https://www.parliament.uk/site-information/copyright-parliament/open-parliament-licence/',
  },
  {
    icon: 'image-outline',
    title: 'Portraits',
    subtitle: 'Official portraits © UK Parliament, licensed under CC BY 3.0.',
    url: 'https://creativecommons.org/licenses/by/3.0/',
  },
  {
    icon: 'server-outline',
    title: 'Data sources',
    subtitle: SOURCES_STATEMENT,
    url: 'https://developer.parliament.uk/',
  },
];

export function Attribution(): ReactNode {
  return (
    <ListCard>
      {CREDITS.map(({ url, ...row }) => (
        <ListRow key={url} {...row} destination="link" onPress={() => openWebPage(url)} />
      ))}
    </ListCard>
  );
}
