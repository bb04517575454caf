import * as fc from 'fast-check';

import { ACTIVITY_TYPES } from '@/model/activity/activity';
import { addCalendarDays, BEFORE_ALL_DATES, getToday } from '@/model/dates/calendarDate';
import { includesDate } from '@/model/dates/dateRange';
import { ResourceCache } from '@/queries/cache/resourceCache';
import { createQueryRuntime } from '@/queries/createQueryRuntime';
import { getInitialRange, getOlderStartDate } from '@/queries/feed/listRange';
import { selectFeed } from '@/queries/feed/selectFeed';
import { HOUR_MS } from '@/queries/lifetimes';
import { createFakeConnectivity } from '../../../fakes/createFakeConnectivity';
import { createFakeStorage } from '../../../fakes/createFakeStorage';
import { buildDivision, buildQuestion, buildSpeech } from '../../../fakes/parliament/builders';
import { createFakeParliament } from '../../../fakes/parliament/createFakeParliament';
import { createSampleDataset } from '../../../fakes/parliament/createSampleDataset';
import { getMemberRecord } from '../../../fakes/parliament/membership';
import { SAMPLE_MEMBER_IDS } from '../../../fakes/parliament/sampleMemberIds';

const MEMBER_ID = SAMPLE_MEMBER_IDS.main;
const START_TIME = Date.parse('2027-01-10T12:00:00Z');
const FAILURES = {
  votes: /commonsvotes/,
  olderVotes: /commonsvotes.*skip=[1-9]/,
  speeches: /hansard/,
  members: /members-api/,
  all: /./,
};
const BUILDERS = {
  vote: (fields) => ['divisions', buildDivision(fields)],
  missedVote: (fields) => [
    'divisions',
    buildDivision({ ...fields, memberVotes: { [MEMBER_ID]: 'notRecorded' } }),
  ],
  speech: (fields) => ['speeches', buildSpeech(fields)],
  question: ({ title, date }) => ['questions', buildQuestion({ heading: title, date })],
};

const step = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      name: fc.constant('publish'),
      kind: fc.constantFrom(...Object.keys(BUILDERS)),
      count: fc.constantFrom(1, 3, 30),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      name: fc.constant('passTime'),
      hours: fc.constantFrom(1, 7, 13, 23, 80, 900, 2400),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      name: fc.constant('setFailure'),
      failure: fc.option(fc.constantFrom(...Object.keys(FAILURES)), { freq: 3 }),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({ name: fc.constantFrom('relaunch', 'scroll', 'refresh', 'changeSeat') }),
  },
);

const sampleDataset = createSampleDataset('2027-01-10');

/** The real engine, cache and data module over the fake source, with a log of what is true. */
class Simulation {
  record = {
    ...getMemberRecord(sampleDataset, MEMBER_ID),
    memberships: [{ seat: sampleDataset.seats[0], startDate: '2026-03-01', endDate: null }],
  };
  parliament = createFakeParliament({
    dataset: {
      ...sampleDataset,
      members: [this.record],
      divisions: [],
      speeches: [],
      questions: [],
      bills: [],
    },
  });
  storage = createFakeStorage();
  /** By title, which is unique. */
  facts = new Map();
  shownTitles = new Set();

  async start() {
    for (let age = 400; age > 0; age -= 9) {
      for (const kind of Object.keys(BUILDERS))
        this.publish({ kind, count: 1 }, addCalendarDays(getToday(), -age));
    }
    this.member = await this.parliament.api.getMember(MEMBER_ID);
    await this.relaunch();
  }

  publish({ kind, count }, date = getToday()) {
    const wasMember = this.record.memberships.some(
      ({ startDate, endDate }) => date > startDate && (endDate === null || date < endDate),
    );
    if (!wasMember && kind !== 'missedVote') return;
    for (let index = 0; index < count; index++) {
      const title = `Item ${this.facts.size}`;
      const [list, record] = BUILDERS[kind]({ title, date });
      this.parliament.dataset[list].push(record);
      this.facts.set(title, { kind, date, wasMember, publishedAt: Date.now() });
    }
  }

  passTime({ hours }) {
    jest.setSystemTime(Date.now() + hours * HOUR_MS);
  }

  setFailure({ failure }) {
    this.parliament.clearRules();
    if (failure)
      this.parliament.addRule({ match: FAILURES[failure], response: { status: 500, body: '' } });
  }

  /** The member leaves or is elected tomorrow, and misses a vote on the day after. */
  changeSeat() {
    const date = addCalendarDays(getToday(), 1);
    const latest = this.record.memberships.at(-1);
    if (latest.endDate === null) latest.endDate = date;
    else this.record.memberships.push({ ...latest, startDate: date, endDate: null });
    this.passTime({ hours: 48 });
    this.publish({ kind: 'missedVote', count: 1 });
  }

  async relaunch() {
    const cache = new ResourceCache(this.storage, () => () => 0);
    await cache.load();
    this.removeView?.();
    const runtime = createQueryRuntime(
      { parliamentApi: this.parliament.api, connectivity: createFakeConnectivity() },
      cache,
    );
    this.feed = runtime.feeds.getFeed(this.member);
    this.startDate = getInitialRange(null, getToday()).startDate;
  }

  scroll() {
    this.startDate = getOlderStartDate(this.select(), this.getView().range) ?? this.startDate;
  }

  refresh() {
    return this.feed.refresh();
  }

  getView(startDate = this.startDate) {
    return {
      types: ACTIVITY_TYPES,
      range: { startDate, endDate: getToday() },
      fetchPolicy: 'missingPages',
    };
  }

  select(startDate) {
    return selectFeed(this.feed.store.getState(), this.getView(startDate), true);
  }

  async loadView() {
    this.removeView?.();
    this.removeView = this.feed.addView(this.getView());
    this.feed.retry();
    await this.feed.waitUntilIdle();
  }
}

function checkRowsAreTrue({ facts }, items) {
  const falseItems = items.filter(({ title, date, type, memberVote }) => {
    const fact = facts.get(title);
    const kind = memberVote === 'notRecorded' ? 'missedVote' : type;
    return !fact?.wasMember || fact.date !== date || fact.kind !== kind;
  });
  expect(falseItems).toEqual([]);
  expect(new Set(items.map(({ title }) => title)).size).toBe(items.length);
}

function checkMissingRowsAreMarked({ facts }, { items, gaps, sources }) {
  const titles = new Set(items.map(({ title }) => title));
  const unmarkedFacts = [...facts].filter(([title, { kind, date, wasMember, publishedAt }]) => {
    const type = kind === 'missedVote' ? 'vote' : kind;
    const { checkedAt } = sources.find((source) => source.type === type);
    const isWithinLifetime =
      checkedAt !== null && publishedAt >= checkedAt && Date.now() - checkedAt < 6 * HOUR_MS;
    return (
      wasMember &&
      !titles.has(title) &&
      !isWithinLifetime &&
      !gaps.some((gap) => gap.type === type && includesDate(gap, date))
    );
  });
  expect(unmarkedFacts).toEqual([]);
}

function checkNoRowDisappears({ shownTitles }, items) {
  const titles = new Set(items.map(({ title }) => title));
  expect([...shownTitles].filter((title) => !titles.has(title))).toEqual([]);
  titles.forEach((title) => shownTitles.add(title));
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

it('shows only true rows, marks every missing range and loses no saved row, whatever happens', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 25 }), async (steps) => {
      jest.setSystemTime(START_TIME);
      const simulation = new Simulation();
      await simulation.start();
      await simulation.loadView();
      expect(simulation.select().items).not.toEqual([]);

      for (const { name, ...parameters } of steps) {
        await simulation[name](parameters);
        await simulation.loadView();

        const feed = simulation.select(BEFORE_ALL_DATES);
        checkRowsAreTrue(simulation, feed.items);
        checkMissingRowsAreMarked(simulation, feed);
        checkNoRowDisappears(simulation, feed.items);
        // Nothing is pending, so a gap in the view that is still loading would load for ever.
        expect(simulation.select().gaps.filter(({ status }) => status === 'loading')).toEqual([]);
      }
    }),
    { seed: 20270110, numRuns: 100 },
  );
}, 300_000);
