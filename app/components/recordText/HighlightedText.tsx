import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { type SearchPatterns, splitAtMatches } from '@/model/text/textSearch';
import { createStyleHook } from '@/theme/theme';

interface Props {
  text: string;
  patterns: SearchPatterns;
}

/** Inline content for a text component. */
export function HighlightedText({ text, patterns }: Props): ReactNode {
  const styles = useStyles();
  return splitAtMatches(text, patterns).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} testID="highlight" style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({ match: { color: colors.textPrimary, backgroundColor: colors.highlight } }),
);
