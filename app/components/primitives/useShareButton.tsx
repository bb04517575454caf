import { useLayoutEffect } from 'react';

import { shareText } from '@/services/deviceActions';
import { useAppNavigation } from '@/services/useAppNavigation';
import { IconButton } from './Button';
import { SHARE_ICON } from './shareIcon';

/** Puts a button that shares `text` in the navigation bar, or none while `text` is null. */
export function useShareButton(text: string | null): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight:
        text === null
          ? undefined
          : () => <IconButton icon={SHARE_ICON} label="Share" onPress={() => shareText(text)} />,
    });
  }, [navigation, text]);
}
