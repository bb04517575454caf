import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { Note } from '@/components/primitives/Note';
import { Row } from '@/components/primitives/Stack';
import { Touchable } from '@/components/primitives/Touchable';
import type { Topic } from '@/summary/topics';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';

interface Props {
  topics: Topic[];
  onSelect: (term: string) => void;
}

export function TopicList({ topics, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const maxCount = topics[0]?.count;
  if (!maxCount)
    return <Note text="No subject recurs in the saved speeches and questions from these days." />;

  return (
    <View>
      <AppText variant="secondary">
        Recurring subjects, by the number of speeches and questions that use them
      </AppText>
      {topics.map(({ term, count }) => (
        <Touchable
          key={term}
          aria-label={`${term}, in ${count} speeches and questions. Search for it.`}
          style={styles.topic}
          onPress={() => onSelect(term)}
        >
          <Row>
            <AppText variant="strong" style={layoutStyles.fill}>
              {term}
            </AppText>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(100 * count) / maxCount}%` }]} />
            </View>
            <AppText variant="secondary" style={styles.count}>
              {count}
            </AppText>
            <Icon name="chevron-forward" color="textSecondary" size={16} />
          </Row>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    topic: { justifyContent: 'center' },
    track: { width: '32%' },
    bar: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.brand },
    count: { minWidth: 18, textAlign: 'right' },
  }),
);
