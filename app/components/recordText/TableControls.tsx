import type { ReactNode } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Row, Stack } from '@/components/primitives/Stack';
import { TextField } from '@/components/primitives/TextField';
import { MAX_SEARCH_LENGTH } from '@/model/text/searchText';
import { useAnnouncement } from '@/services/useAnnouncement';
import { layoutStyles } from '@/theme/layoutStyles';
import type { TablePage } from './useTablePage';

/** Stands above the table, so that it stays in place when the page changes. */
export function TableControls({ page }: { page: TablePage }): ReactNode {
  useAnnouncement(page.hasPrevious || page.filterText ? page.caption : null);
  return (
    <Stack gap="sm">
      <TextField
        isInsideCard
        label="Find a row in this table"
        placeholder="Find a row"
        icon="search-outline"
        maxLength={MAX_SEARCH_LENGTH}
        value={page.filterText}
        onChangeText={page.setFilterText}
      />
      <Row>
        <AppText variant="secondary" style={layoutStyles.fill}>
          {page.caption}
        </AppText>
        <Button
          isLabelHidden
          variant="tinted"
          icon="chevron-back"
          label="Previous rows"
          isDisabled={!page.hasPrevious}
          onPress={() => page.movePage(-1)}
        />
        <Button
          isLabelHidden
          variant="tinted"
          icon="chevron-forward"
          label="Next rows"
          isDisabled={!page.hasNext}
          onPress={() => page.movePage(1)}
        />
      </Row>
    </Stack>
  );
}
