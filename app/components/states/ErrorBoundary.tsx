import { Component, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/primitives/Button';
import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { clearSavedData, useQueryRuntime } from '@/queries/queryRuntime';
import { SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { MessageCard } from './MessageCard';

function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  const runtime = useQueryRuntime();
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollScreen>
        <MessageCard
          icon="construct-outline"
          title="Something went wrong."
          detail="Backbench could not show that screen. Your MP, bookmarks and purchases are safe."
        >
          <Button label="Start again" onPress={onRestart} />
          <Button
            variant="plain"
            label="Clear cache and start again"
            onPress={() => clearSavedData(runtime).then(onRestart, onRestart)}
          />
        </MessageCard>
      </ScrollScreen>
    </SafeAreaView>
  );
}

interface Props {
  /** `isRestart` is true once the user has started again after an error. */
  children: (isRestart: boolean) => ReactNode;
  onError: () => void;
}

interface State {
  hasError: boolean;
  isRestart: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false, isRestart: false };

  static getDerivedStateFromError(): Partial<State> {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children(this.state.isRestart);
    return <RecoveryScreen onRestart={() => this.setState({ hasError: false, isRestart: true })} />;
  }
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1, paddingTop: SPACING.lg * 3, backgroundColor: colors.screenBackground },
  }),
);
