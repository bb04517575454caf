import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { findMatchRanges, type SearchPatterns, type TextRange } from '@/model/text/textSearch';
import { createStyleHook } from '@/theme/theme';

interface RangeProps {
  text: string;
  /** In order. They can reach beyond either end of `text`. */
  ranges: TextRange[];
  /** The index at which `text` starts in the text that `ranges` refer to. */
  offset?: number;
  /** The index in `ranges` of the match that the reader has moved to. */
  currentIndex?: number;
}

/** Inline content for a text component. */
export function HighlightedRanges({
  text,
  ranges,
  offset = 0,
  currentIndex,
}: RangeProps): ReactNode {
  const styles = useStyles();
  const slice = (startIndex = 0, endIndex = Infinity): string =>
    text.slice(Math.max(0, startIndex - offset), Math.max(0, endIndex - offset));
  return (
    <>
      {slice(0, ranges[0]?.startIndex)}
      {ranges.map(({ startIndex, endIndex }, index) => (
        <Fragment key={index}>
          {slice(startIndex, endIndex) !== '' && (
            <Text
              testID={index === currentIndex ? 'current-highlight' : 'highlight'}
              style={index === currentIndex ? styles.currentMatch : styles.match}
            >
              {slice(startIndex, endIndex)}
            </Text>
          )}
          {slice(endIndex, ranges[index + 1]?.startIndex)}
        </Fragment>
      ))}
    </>
  );
}

/** Inline content for a text component. */
export function HighlightedText({
  text,
  patterns,
}: {
  text: string;
  patterns: SearchPatterns;
}): ReactNode {
  return <HighlightedRanges text={text} ranges={findMatchRanges(text, patterns)} />;
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    match: { color: colors.textPrimary, backgroundColor: colors.highlight },
    currentMatch: { color: colors.onBrand, backgroundColor: colors.brand },
  }),
);
