import type { MINISTER_IDS } from '../sampleMemberIds';

export type DepartmentKey = keyof typeof MINISTER_IDS;

/** `portfolio` completes "To ask the Secretary of State for". */
export const DEPARTMENTS: Record<DepartmentKey, { name: string; portfolio: string }> = {
  health: { name: 'Department of Health and Social Care', portfolio: 'Health and Social Care' },
  transport: { name: 'Department for Transport', portfolio: 'Transport' },
  environment: {
    name: 'Department for Environment, Food and Rural Affairs',
    portfolio: 'Environment, Food and Rural Affairs',
  },
  education: { name: 'Department for Education', portfolio: 'Education' },
  communities: {
    name: 'Ministry of Housing, Communities and Local Government',
    portfolio: 'Housing, Communities and Local Government',
  },
};
