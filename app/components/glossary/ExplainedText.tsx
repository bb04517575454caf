import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { Row, Stack } from '@/components/primitives/Stack';
import { HighlightedRanges } from '@/components/recordText/HighlightedText';
import { splitAtGlossaryTerms } from '@/model/activity/glossary';
import { findMatchRanges, type SearchPatterns } from '@/model/text/textSearch';
import { useAnnouncement } from '@/services/useAnnouncement';
import { layoutStyles } from '@/theme/layoutStyles';
import { createStyleHook } from '@/theme/theme';
import { TermExplanation } from './TermExplanation';

interface Props extends Omit<ComponentProps<typeof AppText>, 'children'> {
  text: string;
  /** Stands before the text, as in a `Note`. */
  icon?: IconName;
  /** The search terms to highlight. */
  patterns?: SearchPatterns;
}

/** Text whose parliamentary terms open an explanation below it. */
export function ExplainedText({ text, icon, patterns = [], ...textProps }: Props): ReactNode {
  const styles = useStyles();
  const [openName, setOpenName] = useState<string | null>(null);
  const segments = splitAtGlossaryTerms(text);
  const openTerm = segments.find(({ term }) => term?.name === openName)?.term;
  useAnnouncement(openTerm?.explanation ?? null);
  const ranges = findMatchRanges(text, patterns);

  const content = segments.map(({ text: segmentText, term }, index) => {
    const offset = sumLengths(segments.slice(0, index));
    const highlightedText = (
      <HighlightedRanges key={index} text={segmentText} ranges={ranges} offset={offset} />
    );
    // iOS and Android both expose a nested text to screen readers only when its role is "link".
    return term ? (
      <Text
        key={index}
        role="link"
        style={[styles.term, textProps.role !== 'heading' && styles.coloredTerm]}
        onPress={() => setOpenName(term === openTerm ? null : term.name)}
      >
        {highlightedText}
      </Text>
    ) : (
      highlightedText
    );
  });

  return (
    <Stack gap="sm" style={layoutStyles.shrink}>
      {icon ? (
        <Row style={layoutStyles.alignTop}>
          <View style={styles.icon}>
            <Icon name={icon} size={16} color="textSecondary" />
          </View>
          <AppText variant="secondary" {...textProps} style={layoutStyles.fill}>
            {content}
          </AppText>
        </Row>
      ) : (
        <AppText {...textProps}>{content}</AppText>
      )}
      {openTerm && <TermExplanation term={openTerm} onClose={() => setOpenName(null)} />}
    </Stack>
  );
}

function sumLengths(segments: { text: string }[]): number {
  return segments.reduce((total, { text }) => total + text.length, 0);
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    term: {
      textDecorationLine: 'underline',
      textDecorationStyle: 'dotted',
      textDecorationColor: colors.brand,
    },
    coloredTerm: { color: colors.brand },
    icon: { paddingTop: 1 },
  }),
);
