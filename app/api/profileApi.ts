import type { InterestCategory } from '@/model/member/interest';
import type { Member, ServicePeriod } from '@/model/member/member';
import type { ContactDetails, ElectionResult, MemberBiography } from '@/model/member/profile';
import type { CreateClient } from './http/client';
import { getInterests } from './interests/interests';
import { getBiography } from './members/biography';
import { getContactDetails } from './members/contact';
import { getElectionResult } from './members/electionResult';
import { getMember, getServicePeriods } from './members/members';

/** A member's record, apart from their activity. */
export interface ProfileApi {
  /** Returns null for an unknown id and for a peer who never sat in the Commons. */
  getMember(memberId: number, signal?: AbortSignal): Promise<Member | null>;
  /** Returns the member's periods in the Commons, newest first. */
  getServicePeriods(memberId: number, signal?: AbortSignal): Promise<ServicePeriod[]>;
  getBiography(memberId: number, signal?: AbortSignal): Promise<MemberBiography>;
  /** Returns null when the seat has no result on record. */
  getElectionResult(seatId: number, signal?: AbortSignal): Promise<ElectionResult | null>;
  /** Returns the whole register or rejects. The source holds nothing for a former MP. */
  getInterests(memberId: number, signal?: AbortSignal): Promise<InterestCategory[]>;
  getContactDetails(memberId: number, signal?: AbortSignal): Promise<ContactDetails>;
}

export function createProfileApi(createClient: CreateClient): ProfileApi {
  return {
    getMember: (memberId, signal) => getMember(createClient(signal), memberId),
    getServicePeriods: (memberId, signal) => getServicePeriods(createClient(signal), memberId),
    getBiography: (memberId, signal) => getBiography(createClient(signal), memberId),
    getElectionResult: (seatId, signal) => getElectionResult(createClient(signal), seatId),
    getInterests: (memberId, signal) => getInterests(createClient(signal), memberId),
    getContactDetails: (memberId, signal) => getContactDetails(createClient(signal), memberId),
  };
}
