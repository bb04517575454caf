import { useEffect } from 'react';

import { showToast } from '@/services/toast';
import { useUserData } from './storesContext';

/** Explains at launch why My MP or the bookmarks can be missing. */
export function useUnreadableDataNotice(): void {
  const { userStorage } = useUserData();
  useEffect(() => {
    if (userStorage.hasUnopenedRow())
      showToast(
        'Some of your saved settings could not be read. They have not been deleted.',
        'error',
      );
  }, [userStorage]);
}
