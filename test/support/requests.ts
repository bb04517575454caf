/** Matches the URL of each kind of request. */
export const REQUESTS = {
  seatSearch: /Constituency\/Search/,
  member: /Members\/\d+$/,
  history: /Members\/History/,
  divisions: /divisions\.json\/search/,
  memberVotes: /membervoting/,
  voters: /data\/division\//,
  speeches: /Spoken\.json/,
  questions: /writtenquestions\/questions\?/,
  questionDetail: /writtenquestions\/questions\/\d+/,
  bills: /Bills\?MemberId/,
  billStages: /Stages\?/,
  roles: /Biography/,
  interests: /Interests\b/,
  contact: /Contact$/,
};

export const SERVER_ERROR = { status: 500, body: '' };
