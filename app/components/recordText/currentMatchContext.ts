import { createContext } from 'react';

import type { TextMatch } from '@/model/text/blockMatches';

/** The match that the reader has moved to, for the block that holds it. */
export const CurrentMatchContext = createContext<TextMatch | null>(null);
