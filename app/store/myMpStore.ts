import type { StateStorage } from 'zustand/middleware';

import { isNewerRecord, type Member } from '@/model/member/member';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';

export interface MyMp {
  /** A copy of the record, so that Home needs neither the network nor the cache. */
  member: Member;
  postcode: string | null;
  setAt: number;
}

export interface MyMpState {
  myMp: MyMp | null;
  setMyMp: (member: Member, postcode: string | null) => void;
  unsetMyMp: () => void;
  clearPostcode: () => void;
  updateMember: (member: Member) => void;
}

export function createMyMpStore(storage: StateStorage): PersistedStore<MyMpState> {
  return createPersistedStore<MyMpState>({ name: 'myMp', storage }, (set, get) => ({
    myMp: null,
    setMyMp: (member, postcode) => set({ myMp: { member, postcode, setAt: Date.now() } }),
    unsetMyMp: () => set({ myMp: null }),
    clearPostcode: () => set(({ myMp }) => ({ myMp: myMp && { ...myMp, postcode: null } })),
    updateMember: (member) => {
      const { myMp } = get();
      if (myMp && isNewerRecord(member, myMp.member)) set({ myMp: { ...myMp, member } });
    },
  }));
}
