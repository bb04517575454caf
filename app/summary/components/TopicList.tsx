import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Card } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { Row } from '@/components/primitives/Stack';
import { Touchable } from '@/components/primitives/Touchable';
import type { SummarySelection } from '@/model/activity/summarySelection';
import type { Summary } from '@/summary/summary';
import { TOPIC_TYPES } from '@/summary/topics/topics';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { OmissionNote } from './OmissionNote';

interface Props {
  summary: Summary;
  onSelect: (selection: SummarySelection) => void;
}

export function TopicList({ summary: { topics, coverage }, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const maxCount = Math.max(...topics.map(({ count }) => count));

  return (
    <Card>
      <AppText variant="secondary">
        {topics.length > 0
          ? 'Speeches and questions that use these words, whether for or against'
          : 'No subject stands out as recurring. Tap Speeches or Questions above to read what was raised.'}
      </AppText>
      <OmissionNote coverages={TOPIC_TYPES.map((type) => coverage[type])} />
      {topics.length > 0 && (
        <View>
          {topics.map(({ term, count }) => (
            <Touchable
              key={term}
              aria-label={`${term}, in ${count} speeches and questions`}
              style={styles.topic}
              onPress={() => onSelect({ kind: 'topic', term })}
            >
              <Row>
                <AppText variant="quote" style={layoutStyles.fill}>{`“${term}”`}</AppText>
                <AppText variant="strong">{count}</AppText>
                <Icon name="chevron-forward" color="textSecondary" size={18} />
              </Row>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${(100 * count) / maxCount}%` }]} />
              </View>
            </Touchable>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    topic: { gap: SPACING.xs, paddingVertical: 7 },
    track: { borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
    bar: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.brand },
  }),
);
