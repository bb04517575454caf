import { addCalendarDays, getToday } from '@/model/dates/calendarDate';
import { createFakeConnectivity } from '../test/fakes/createFakeConnectivity';
import { buildDivision, buildQuestion, buildSpeech } from '../test/fakes/parliament/builders';
import {
  type Condition,
  createFakeParliament,
} from '../test/fakes/parliament/createFakeParliament';
import { SAMPLE_MEMBER_IDS } from '../test/fakes/parliament/sampleMemberIds';

const RECESS_DAY_COUNT = 20;

export const sampleParliament = createFakeParliament();
export const sampleConnectivity = createFakeConnectivity();

/** The first label of a Parliament API's host name, without `-api`. */
export type FailingHost =
  'none' | 'members' | 'commonsvotes' | 'hansard' | 'questions-statements' | 'bills' | 'interests';

interface ResponseSettings {
  condition: Condition;
  failingHost: FailingHost;
}

let responseSettings: ResponseSettings = { condition: 'normal', failingHost: 'none' };

export function getResponseSettings(): ResponseSettings {
  return responseSettings;
}

export function setCondition(condition: Condition): void {
  responseSettings = { ...responseSettings, condition };
  sampleParliament.setCondition(condition);
  sampleConnectivity.setIsOnline(condition !== 'offline');
}

export function setFailingHost(failingHost: FailingHost): void {
  responseSettings = { ...responseSettings, failingHost };
  sampleParliament.clearRules();
  if (failingHost === 'none') return;
  sampleParliament.addRule({
    match: new RegExp(`^https://${failingHost}-api\\.`),
    response: { status: 503, body: '' },
  });
}

/** Adds a vote, a division with no recorded vote, a speech and a question for the `main` member. */
export function publishItems(): void {
  const { dataset } = sampleParliament;
  dataset.divisions.push(
    buildDivision({
      title: 'Allotments Bill: Second Reading',
      memberVotes: { [SAMPLE_MEMBER_IDS.main]: 'notRecorded' },
    }),
    buildDivision(),
  );
  dataset.speeches.push(buildSpeech());
  dataset.questions.push(buildQuestion());
  dataset.lastSittingDate = getToday();
}

export function startRecess(): void {
  const { dataset } = sampleParliament;
  const lastSittingDate = addCalendarDays(getToday(), -RECESS_DAY_COUNT);
  dataset.divisions = dataset.divisions.filter(({ date }) => date <= lastSittingDate);
  dataset.speeches = dataset.speeches.filter(({ date }) => date <= lastSittingDate);
  dataset.lastSittingDate = lastSittingDate;
}
