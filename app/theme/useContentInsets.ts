import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from './metrics';

/** Padding that centres the content column and clears the notch and the home bar. */
export function useContentInsets(): { paddingHorizontal: number; paddingBottom: number } {
  const { width } = useWindowDimensions();
  const { left, right, bottom } = useSafeAreaInsets();
  const gutter = SPACING.gutter + Math.max(left, right);
  return {
    paddingHorizontal: Math.max(gutter, (width - MAX_CONTENT_WIDTH) / 2),
    paddingBottom: bottom + SPACING.gutter,
  };
}
