import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TallyBar } from '@/components/activity/TallyBar';
import { TypeBadge } from '@/components/activity/TypeBadge';
import { AppText } from '@/components/primitives/AppText';
import { Card } from '@/components/primitives/Card';
import { Row } from '@/components/primitives/Stack';
import type { Debate, DivisionItem } from '@/model/debate/debate';
import type { Member } from '@/model/member/member';
import { getPlainText } from '@/model/text/markup';
import { layoutStyles } from '@/theme/layoutStyles';
import { useTheme } from '@/theme/theme';

interface Props {
  division: DivisionItem;
  debate: Debate;
  member: Member;
  hasTitle: boolean;
}

export function DivisionCard({ division }: Props): ReactNode {
  const { colors } = useTheme();
  const { number, ayeCount, noCount, resultMarkup } = division;
  const hasCounts = ayeCount !== null && noCount !== null;
  return (
    <View style={layoutStyles.listItem}>
      <Card edgeColor={colors.brand}>
        <Row isSpaceBetween>
          <TypeBadge type="vote" />
          <AppText variant="secondary">
            {number === null ? 'Division' : `Division ${number}`}
          </AppText>
        </Row>
        {hasCounts && <TallyBar ayeCount={ayeCount} noCount={noCount} />}
        <Row isSpaceBetween canWrap>
          <AppText variant="secondary">{getPlainText(resultMarkup)}</AppText>
          {hasCounts && <AppText variant="secondary">{`${ayeCount} to ${noCount}`}</AppText>}
        </Row>
      </Card>
    </View>
  );
}
