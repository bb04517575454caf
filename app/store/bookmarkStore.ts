import * as v from '@badrap/valita';
import { useStore } from 'zustand';

import { isNewerRecord, type Member } from '@/model/member/member';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import { storedMemberSchema } from './memberSchema';
import { useStores } from './storesContext';
import type { UserStorage } from './userStorage';

export interface BookmarkState {
  members: Member[];
  addBookmark: (member: Member) => void;
  removeBookmark: (memberId: number) => void;
  updateMember: (member: Member) => void;
}

const schema = v.object({ members: v.array(storedMemberSchema) });

export function createBookmarkStore(storage: UserStorage): PersistedStore<BookmarkState> {
  return createPersistedStore<BookmarkState>(
    { name: 'bookmarks', schema, storage },
    (set, get) => ({
      members: [],
      addBookmark: (member) =>
        set({ members: [member, ...get().members.filter(({ id }) => id !== member.id)] }),
      removeBookmark: (memberId) =>
        set({ members: get().members.filter(({ id }) => id !== memberId) }),
      updateMember: (member) => {
        const { members } = get();
        if (!members.some((saved) => isNewerRecord(member, saved))) return;
        set({ members: members.map((saved) => (saved.id === member.id ? member : saved)) });
      },
    }),
  );
}

export function useBookmarks(): BookmarkState {
  return useStore(useStores().bookmarks);
}
