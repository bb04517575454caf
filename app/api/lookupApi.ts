import type { Post } from '@/model/member/lookup';
import type { Member, Seat } from '@/model/member/member';
import type { CreateClient } from './http/client';
import { searchMembers } from './members/members';
import type { SearchResult } from './members/membersApi';
import { getCabinetPosts } from './members/posts';
import { getAllSeats, getLastMemberOfSeat, searchSeats } from './members/seats';

/** Finds seats and members. */
export interface LookupApi {
  /** `searchText` is a postcode or part of a seat name. */
  searchSeats(searchText: string, signal?: AbortSignal): Promise<SearchResult<Seat>>;
  getAllSeats(signal?: AbortSignal): Promise<Seat[]>;
  getLastMemberOfSeat(seatId: number, signal?: AbortSignal): Promise<Member | null>;
  /** Returns sitting and former MPs, and no peers. */
  searchMembers(name: string, signal?: AbortSignal): Promise<SearchResult<Member>>;
  /** The Cabinet, then its shadows. A post appears once for each current holder. */
  getCabinetPosts(signal?: AbortSignal): Promise<Post[]>;
}

export function createLookupApi(createClient: CreateClient): LookupApi {
  return {
    searchSeats: (searchText, signal) => searchSeats(createClient(signal), searchText),
    getAllSeats: (signal) => getAllSeats(createClient(signal)),
    getLastMemberOfSeat: (seatId, signal) => getLastMemberOfSeat(createClient(signal), seatId),
    searchMembers: (name, signal) => searchMembers(createClient(signal), name),
    getCabinetPosts: (signal) => getCabinetPosts(createClient(signal)),
  };
}
