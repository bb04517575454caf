import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { Row } from '@/components/primitives/Stack';

interface Props {
  /** Null while there is nothing newer to show. */
  onShowNewer: (() => void) | null;
  onShowLatest: () => void;
}

/** Heads a list that starts at an earlier month. */
export function NewerMonths({ onShowNewer, onShowLatest }: Props): ReactNode {
  return (
    <Row canWrap>
      <Button
        variant="tinted"
        icon="arrow-up"
        label="Show newer"
        isDisabled={!onShowNewer}
        style={styles.button}
        onPress={() => onShowNewer?.()}
      />
      <Button
        variant="tinted"
        label="Back to latest"
        style={styles.button}
        onPress={onShowLatest}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
