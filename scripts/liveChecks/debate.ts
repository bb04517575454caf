import type { Check } from './check';

export const DEBATE_CHECKS: Record<string, Check> = {};
