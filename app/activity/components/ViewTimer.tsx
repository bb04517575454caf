import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { ActivityItem } from '@/model/activity/activity';
import { useIsAppActive } from '@/services/useIsAppActive';

/** An item counts as seen once it has stayed on screen for this long. */
const MIN_VIEW_TIME_MS = 500;

interface Props {
  visibleItems: ActivityItem[];
  onView: (items: ActivityItem[]) => void;
}

/**
 * Calls `onView` with `visibleItems` once they have stayed on a screen that the user can see. It is
 * a component, so that a change of focus does not render the list again.
 */
export function ViewTimer({ visibleItems, onView }: Props): null {
  const isScreenFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isScreenFocused || !isAppActive) return;
    const timer = setTimeout(() => onView(visibleItems), MIN_VIEW_TIME_MS);
    return () => clearTimeout(timer);
  }, [isAppActive, isScreenFocused, onView, visibleItems]);
  return null;
}
