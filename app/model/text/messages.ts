// Sentences that several screens share. The specification fixes their wording.
export const NOT_RECORDED = 'Not recorded.';
export const NOTHING_RECORDED = 'Nothing recorded in the parliamentary data.';
export const CONNECT_TO_LOOK_UP = 'Connect to the internet to look up MPs.';
