import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Note } from '@/components/primitives/Note';
import { Stack } from '@/components/primitives/Stack';
import type { TableCell } from '@/model/text/richText';
import type { SearchPatterns } from '@/model/text/textSearch';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { TableControls } from './TableControls';
import { layOutTable } from './tableLayout';
import { TextSpans } from './TextSpans';
import { useTablePage } from './useTablePage';

interface Props {
  rows: TableCell[][];
  patterns: SearchPatterns;
}

/** Fills the card, and scrolls sideways when its columns need more room. */
export function RecordTable({ rows, patterns }: Props): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [frameWidth, setFrameWidth] = useState(Infinity);
  const cellRows = layOutTable(rows);
  const page = useTablePage(cellRows, patterns);
  const tableWidth = (cellRows[0] ?? []).reduce((total, { width }) => total + width * fontScale, 0);

  return (
    <Stack gap="sm" onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}>
      {page.isPaged && <TableControls page={page} />}
      {tableWidth > frameWidth && (
        <Note icon="swap-horizontal" text="Scroll sideways to see the whole table." />
      )}
      <ScrollView
        horizontal
        persistentScrollbar
        style={styles.frame}
        contentContainerStyle={styles.content}
      >
        <View role="table" style={styles.content}>
          {page.rows.map((row, rowIndex) => (
            <View key={rowIndex} role="row" style={[styles.row, rowIndex > 0 && styles.ruledRow]}>
              {row.map(({ spans, isHeader, isNumeric, width }, cellIndex) => (
                <View
                  key={cellIndex}
                  style={[
                    isHeader && styles.headerCell,
                    { width: width * fontScale, flexGrow: width },
                  ]}
                >
                  <AppText
                    selectable
                    variant={isHeader ? 'strong' : 'body'}
                    style={[styles.cellText, isNumeric && styles.numeric]}
                  >
                    <TextSpans isSerif={false} spans={spans} patterns={patterns} />
                  </AppText>
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Stack>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    frame: {
      flexGrow: 0,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: RADIUS.button,
    },
    content: { flexGrow: 1 },
    row: { flexDirection: 'row' },
    ruledRow: { borderTopWidth: 1, borderTopColor: colors.divider },
    headerCell: { backgroundColor: colors.surfaceMuted },
    cellText: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
    numeric: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  }),
);
