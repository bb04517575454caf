import type { CitedDebate } from '@/model/debate/citation';
import type { SearchPatterns } from '@/model/text/textSearch';

/** What every row of a debate or a speech shares. */
export interface PassageDisplay {
  debate: CitedDebate;
  isUnlocked: boolean;
  /** The search terms to highlight. */
  patterns: SearchPatterns;
  /** The row whose Copy and Share actions are open. Rows are recycled, so the screen holds it. */
  selectedKey: string | null;
  onSelect: (key: string | null) => void;
}
