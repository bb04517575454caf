import type { InterestCategory } from '@/model/member/interest';
import type { Member, ServicePeriod } from '@/model/member/member';
import type { ContactDetails, Role } from '@/model/member/profile';
import type { CreateClient } from './http/client';
import { getInterests } from './interests/interests';
import { getRoles } from './members/biography';
import { getContactDetails } from './members/contact';
import { getMember, getServicePeriods } from './members/members';

/** A member's record, apart from their activity. */
export interface ProfileApi {
  /** Returns null for an unknown id and for a peer who never sat in the Commons. */
  getMember(memberId: number, signal?: AbortSignal): Promise<Member | null>;
  /** Returns the member's periods in the Commons, newest first. */
  getServicePeriods(memberId: number, signal?: AbortSignal): Promise<ServicePeriod[]>;
  /** Returns the roles by start date, newest first. */
  getRoles(memberId: number, signal?: AbortSignal): Promise<Role[]>;
  getInterests(memberId: number, signal?: AbortSignal): Promise<InterestCategory[]>;
  getContactDetails(memberId: number, signal?: AbortSignal): Promise<ContactDetails>;
}

export function createProfileApi(createClient: CreateClient): ProfileApi {
  return {
    getMember: (memberId, signal) => getMember(createClient(signal), memberId),
    getServicePeriods: (memberId, signal) => getServicePeriods(createClient(signal), memberId),
    getRoles: (memberId, signal) => getRoles(createClient(signal), memberId),
    getInterests: (memberId, signal) => getInterests(createClient(signal), memberId),
    getContactDetails: (memberId, signal) => getContactDetails(createClient(signal), memberId),
  };
}
