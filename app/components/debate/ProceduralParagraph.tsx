import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProceduralText } from '@/model/debate/passages';
import { SPACING } from '@/theme/metrics';
import { CitableText } from './CitableText';
import type { PassageDisplay } from './passageDisplay';

interface Props {
  passage: ProceduralText;
  display: PassageDisplay;
}

export function ProceduralParagraph({
  passage: { key, itemId, paragraph },
  display,
}: Props): ReactNode {
  return (
    <View testID="procedural-text" style={styles.container}>
      <CitableText
        rowKey={key}
        paragraphs={[paragraph]}
        speakerName={null}
        itemId={itemId}
        variant="quote"
        display={display}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SPACING.card } });
