import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Row, Stack } from '@/components/primitives/Stack';
import type { TextBlock } from '@/model/text/richText';
import type { SearchPatterns } from '@/model/text/textSearch';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';
import { SERIF_FONTS } from '@/theme/typography';
import { RecordTable } from './RecordTable';
import { TextSpans } from './TextSpans';

interface Props {
  block: TextBlock;
  patterns: SearchPatterns;
  variant?: 'reading' | 'quote';
  /** Sets text that nobody spoke apart from speech. */
  isProcedural?: boolean;
}

/** One block of the record, set for reading. */
export function RichTextBlock({
  block,
  patterns,
  variant = 'reading',
  isProcedural,
}: Props): ReactNode {
  const color = isProcedural ? 'textSecondary' : 'textPrimary';
  const fontStyle = isProcedural && styles.procedural;
  switch (block.kind) {
    case 'paragraph':
      return (
        <AppText
          selectable
          testID="record-paragraph"
          variant={variant}
          color={color}
          style={fontStyle}
        >
          <TextSpans isSerif spans={block.spans} patterns={patterns} />
        </AppText>
      );
    case 'list':
      return (
        <Stack gap="sm">
          {block.items.map(({ marker, depth, spans }, index) => (
            <Row key={index} style={[layoutStyles.alignTop, { paddingLeft: depth * SPACING.lg }]}>
              <AppText variant={variant} color={color} style={styles.marker}>
                {marker}
              </AppText>
              <AppText
                selectable
                variant={variant}
                color={color}
                style={[layoutStyles.fill, fontStyle]}
              >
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

const styles = StyleSheet.create({
  marker: { minWidth: SPACING.gutter, textAlign: 'right' },
  procedural: { fontFamily: SERIF_FONTS.italic },
});
