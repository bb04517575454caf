import { Platform } from 'react-native';

import type { IconName } from './Icon';

export const SHARE_ICON: IconName =
  Platform.OS === 'android' ? 'share-social-outline' : 'share-outline';
