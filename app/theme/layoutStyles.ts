import { StyleSheet } from 'react-native';

import { SPACING } from './metrics';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  alignTop: { alignItems: 'flex-start' },
  centerText: { textAlign: 'center' },
  listItem: { paddingBottom: SPACING.md },
});
