import { type ReactNode, useContext } from 'react';
import { StyleSheet, Text } from 'react-native';

import { getSpanText } from '@/model/text/blockMatches';
import type { TextSpan } from '@/model/text/richText';
import { toScriptText } from '@/model/text/scriptText';
import { findMatchRanges, type SearchPatterns } from '@/model/text/textSearch';
import { openWebPage } from '@/services/deviceActions';
import { createStyleHook } from '@/theme/theme';
import { SERIF_FONTS } from '@/theme/typography';
import { CurrentMatchContext } from './currentMatchContext';
import { HighlightedRanges } from './HighlightedText';

interface Props {
  spans: TextSpan[];
  patterns: SearchPatterns;
  /** A bundled font has a file for each style, where the system font has weights. */
  isSerif: boolean;
}

/** Inline content for a text component. */
export function TextSpans({ spans, patterns, isSerif }: Props): ReactNode {
  const styles = useStyles();
  const currentMatch = useContext(CurrentMatchContext);
  // A phrase can run from one span into the next, so the spans are searched as one text.
  const wholeText = getSpanText(spans);
  const ranges = findMatchRanges(wholeText, patterns);
  const currentIndex = ranges.findIndex(
    ({ startIndex }) => currentMatch?.startIndex === startIndex && currentMatch.text === wholeText,
  );

  return spans.map(({ text, isItalic, isBold, script, url }, index) => {
    const scriptText = script ? toScriptText(text, script) : text;
    return (
      <Text
        key={index}
        role={url ? 'link' : undefined}
        onPress={url ? () => openWebPage(url) : undefined}
        style={[
          isItalic && (isSerif ? styles.serifItalic : styles.italic),
          isBold && (isSerif ? styles.serifBold : styles.bold),
          scriptText === null && styles.smallScript,
          !!url && styles.link,
        ]}
      >
        <HighlightedRanges
          text={scriptText ?? text}
          ranges={ranges}
          offset={getSpanText(spans.slice(0, index)).length}
          currentIndex={currentIndex}
        />
      </Text>
    );
  });
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    serifItalic: { fontFamily: SERIF_FONTS.italic },
    serifBold: { fontFamily: SERIF_FONTS.bold },
    italic: { fontStyle: 'italic' },
    bold: { fontWeight: '700' },
    smallScript: { fontSize: 13 },
    link: { color: colors.brand, textDecorationLine: 'underline' },
  }),
);
