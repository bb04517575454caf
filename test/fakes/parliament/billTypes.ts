export const BILL_TYPES = {
  government: { id: 1, name: 'Government Bill' },
  lordsPrivateMember: { id: 2, name: "Private Members' Bill (Starting in the House of Lords)" },
  tenMinuteRule: { id: 5, name: "Private Members' Bill (under the Ten Minute Rule)" },
  ballot: { id: 7, name: "Private Members' Bill (Ballot Bill)" },
  presentation: { id: 8, name: "Private Members' Bill (Presentation Bill)" },
};
