import type { StateStorage } from 'zustand/middleware';

import { isNewerRecord, type Member } from '@/model/member/member';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';

export interface BookmarkState {
  members: Member[];
  addBookmark: (member: Member) => void;
  removeBookmark: (memberId: number) => void;
  updateMember: (member: Member) => void;
}

export function createBookmarkStore(storage: StateStorage): PersistedStore<BookmarkState> {
  return createPersistedStore<BookmarkState>({ name: 'bookmarks', storage }, (set, get) => ({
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
  }));
}
