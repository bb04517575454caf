import type { ActivityItem } from '@/model/activity/activity';
import type { Snippet } from '@/model/activity/itemSearch';
import type { Member } from '@/model/member/member';
import type { SearchPatterns } from '@/model/text/textSearch';

export interface ItemDetailProps<Item extends ActivityItem> {
  item: Item;
  member: Member;
  isUnlocked: boolean;
  /** When the feed that holds `item` was fetched. */
  fetchedAt: number;
  /** The search terms to highlight. */
  patterns: SearchPatterns;
  /** Receives the words around the current match, which sharing quotes. */
  onPassageChange: (passage: Snippet | null) => void;
}
