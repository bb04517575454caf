import { useStore } from 'zustand';

import { type Access, getAccess } from '@/model/access';
import type { Entitlement } from '@/model/entitlement';
import { useRuntime } from '@/services/runtime';
import { useToday } from '@/services/useToday';

export function useEntitlement(): Entitlement {
  return useStore(useRuntime().stores.entitlement, (state) => state.entitlement);
}

export function useAccess(): Access {
  return getAccess(useEntitlement(), useToday());
}
