import { type Access, getAccess } from '@/model/access';
import { useToday } from '@/services/useToday';
import { useEntitlement } from './entitlementStore';

export function useAccess(): Access {
  return getAccess(useEntitlement(), useToday());
}
