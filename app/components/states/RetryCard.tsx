import type { ReactNode } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { IconBox } from '@/components/primitives/Icon';
import { Row, Stack } from '@/components/primitives/Stack';
import { RequestError, type RequestFailure } from '@/model/requestError';
import { useAnnouncement } from '@/services/useAnnouncement';
import { useTheme } from '@/theme/theme';

const FAILURE_CAUSES: Record<RequestFailure['kind'], string> = {
  network: 'Parliament could not be reached. Check your connection.',
  timeout: 'Parliament took too long to answer. A second try is often faster.',
  rateLimited: 'Parliament’s service is busy. Wait a moment first.',
  httpStatus: 'Parliament’s service reported a problem.',
  malformedBody: 'Parliament sent an answer that could not be read.',
};

interface Props {
  /** What failed, as the subject of a sentence: "Speeches". */
  subject: string;
  error: Error | null;
  hasSavedData?: boolean;
  onRetry: () => void;
}

export function RetryCard({ subject, error, hasSavedData = false, onRetry }: Props): ReactNode {
  const { colors } = useTheme();
  const title = `${subject} could not be ${hasSavedData ? 'updated' : 'loaded'}.`;
  useAnnouncement(title);

  return (
    <Card edgeColor={colors.negative}>
      <Row gap="md">
        <IconBox name="alert-circle-outline" color="negative" />
        <Stack isFlexible>
          <AppText variant="strong">{title}</AppText>
          {error instanceof RequestError && (
            <AppText variant="secondary">{FAILURE_CAUSES[error.failure.kind]}</AppText>
          )}
        </Stack>
      </Row>
      <Button
        variant="tinted"
        icon="refresh"
        label="Try again"
        spokenLabel={`Try again: ${subject}`}
        onPress={onRetry}
      />
    </Card>
  );
}
