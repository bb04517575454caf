import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Row, Stack } from '@/components/primitives/Stack';
import type { TextBlock } from '@/model/text/richText';
import type { SearchPatterns } from '@/model/text/textSearch';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';
import { RecordTable } from './RecordTable';
import { TextSpans } from './TextSpans';

interface Props {
  block: TextBlock;
  patterns: SearchPatterns;
}

/** One block of the record, set for reading. */
export function RichTextBlock({ block, patterns }: Props): ReactNode {
  switch (block.kind) {
    case 'paragraph':
      return (
        <AppText selectable testID="record-paragraph" variant="reading">
          <TextSpans isSerif spans={block.spans} patterns={patterns} />
        </AppText>
      );
    case 'list':
      return (
        <Stack gap="sm">
          {block.items.map(({ marker, depth, spans }, index) => (
            <Row key={index} style={[layoutStyles.alignTop, { paddingLeft: depth * SPACING.lg }]}>
              <AppText variant="reading" style={styles.marker}>
                {marker}
              </AppText>
              <AppText selectable variant="reading" style={layoutStyles.fill}>
                <TextSpans isSerif spans={spans} patterns={patterns} />
              </AppText>
            </Row>
          ))}
        </Stack>
      );
    case 'table':
      return <RecordTable rows={block.rows} patterns={patterns} />;
  }
}

const styles = StyleSheet.create({ marker: { minWidth: SPACING.gutter, textAlign: 'right' } });
