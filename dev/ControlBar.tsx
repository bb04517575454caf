import { type ReactNode, useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/primitives/AppText';
import { LIGHT_COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { ControlSheet, type ControlSheetProps } from './ControlSheet';

/** Marks the data as sample or live, and opens the control sheet. */
export function ControlBar(props: Pick<ControlSheetProps, 'dataSource' | 'onRelaunch'>): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const description = props.dataSource === 'sample' ? 'Sample data: invented people' : 'Live data';

  return (
    <>
      <Pressable
        role="button"
        testID="control-bar"
        style={[styles.bar, { paddingBottom: bottom + SPACING.sm }]}
        onPress={() => setIsOpen(true)}
      >
        <AppText variant="label" color="warning">{`${description} · Controls`}</AppText>
      </Pressable>
      <Modal visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <View style={[styles.sheet, { paddingTop: top + SPACING.md }]}>
          <ControlSheet {...props} onClose={() => setIsOpen(false)} />
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', paddingTop: SPACING.sm, backgroundColor: LIGHT_COLORS.warningTint },
  sheet: { flex: 1, backgroundColor: LIGHT_COLORS.screenBackground },
});
