import * as v from '@badrap/valita';
import { useStore } from 'zustand';

import { isNewerRecord, type Member } from '@/model/member/member';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import { storedMemberSchema } from './memberSchema';
import { useStores } from './storesContext';
import type { UserStorage } from './userStorage';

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
  /** Puts back a value that `setMyMp` replaced. */
  restoreMyMp: (myMp: MyMp) => void;
  clearPostcode: () => void;
  updateMember: (member: Member) => void;
}

const schema = v.object({
  myMp: v
    .object({ member: storedMemberSchema, postcode: v.string().nullable(), setAt: v.number() })
    .nullable(),
});

export function createMyMpStore(storage: UserStorage): PersistedStore<MyMpState> {
  return createPersistedStore<MyMpState>({ name: 'myMp', schema, storage }, (set, get) => ({
    myMp: null,
    setMyMp: (member, postcode) => set({ myMp: { member, postcode, setAt: Date.now() } }),
    unsetMyMp: () => set({ myMp: null }),
    restoreMyMp: (myMp) => set({ myMp }),
    clearPostcode: () => set(({ myMp }) => ({ myMp: myMp && { ...myMp, postcode: null } })),
    updateMember: (member) => {
      const { myMp } = get();
      if (myMp && isNewerRecord(member, myMp.member)) set({ myMp: { ...myMp, member } });
    },
  }));
}

export function useMyMp(): MyMpState {
  return useStore(useStores().myMp);
}
