import { buildQuestion, buildSpeech } from '../fakes/parliament/builders';
import { MINISTER_IDS } from '../fakes/parliament/sampleMemberIds';
import { pressControl } from '../support/actions';
import { getCardLabels, MINIMUM_VIEW_TIME_MS } from '../support/lists';
import { device } from '../support/testDevice';
import { advanceTime, DAY_MS, HOUR_MS } from '../support/time';

const getNewLabels = () => getCardLabels(/New since your last visit/);
const waitUntilViewed = () => advanceTime(MINIMUM_VIEW_TIME_MS).then(() => advanceTime(1000));

function publishSpeech(fields) {
  device.parliament.dataset.speeches.push(buildSpeech(fields));
}

async function relaunchAfter(durationMs) {
  device.closeAppFor(durationMs);
  await device.launchProfile();
  await waitUntilViewed();
}

beforeEach(async () => {
  await device.launchProfile();
  await waitUntilViewed();
});

it('marks nothing on a first visit', () => {
  expect(getCardLabels()).not.toEqual([]);
  expect(getNewLabels()).toEqual([]);
});

it('marks an item that arrives on a resume for as long as it is read', async () => {
  publishSpeech({ title: 'Village Halls' });

  await device.resumeFromBackground(7 * HOUR_MS);
  await waitUntilViewed();

  expect(getNewLabels()).toEqual([expect.stringContaining('Village Halls')]);
});

it('marks an item that was published days after its date', async () => {
  publishSpeech({ date: '2027-01-06', title: 'Village Halls' });

  await relaunchAfter(DAY_MS);

  expect(getNewLabels()).toEqual([expect.stringContaining('Village Halls')]);
});

it('drops the mark of a viewed item at the next launch', async () => {
  publishSpeech({ title: 'Village Halls' });
  await relaunchAfter(DAY_MS);

  await relaunchAfter(DAY_MS);

  expect(getCardLabels()[0]).toContain('Village Halls');
  expect(getNewLabels()).toEqual([]);
});

it('drops the mark of a viewed item at the next resume', async () => {
  publishSpeech({ title: 'Village Halls' });
  await relaunchAfter(7 * HOUR_MS);
  publishSpeech({ title: 'Footpaths' });

  await device.resumeFromBackground(7 * HOUR_MS);

  expect(getNewLabels()).toEqual([expect.stringContaining('Footpaths')]);
});

it('keeps an item new when it arrived while Contact was open', async () => {
  await pressControl('Contact');
  publishSpeech({ title: 'Village Halls' });
  await device.resumeFromBackground(7 * HOUR_MS);
  await waitUntilViewed();

  await relaunchAfter(0);

  expect(getNewLabels()).toEqual([expect.stringContaining('Village Halls')]);
});

it('keeps an item new when another chip hid it', async () => {
  await pressControl('Bills');
  publishSpeech({ title: 'Village Halls' });
  await device.resumeFromBackground(7 * HOUR_MS);
  await waitUntilViewed();

  await relaunchAfter(0);

  expect(getNewLabels()).toEqual([expect.stringContaining('Village Halls')]);
});

it('marks only the second speech in a debate that was already seen', async () => {
  publishSpeech({ text: 'First contribution.' });
  await relaunchAfter(7 * HOUR_MS);
  publishSpeech({ date: '2027-01-10', text: 'Second contribution.' });

  await relaunchAfter(7 * HOUR_MS);

  expect(getNewLabels()).toEqual([expect.stringContaining('Second contribution')]);
});

it('does not mark a viewed speech whose id changed overnight', async () => {
  publishSpeech({ title: 'Village Halls' });
  await relaunchAfter(7 * HOUR_MS);
  device.parliament.dataset.speeches.pop();
  publishSpeech({ title: 'Village Halls' });

  await relaunchAfter(DAY_MS);

  expect(getCardLabels()[0]).toContain('Village Halls');
  expect(getNewLabels()).toEqual([]);
});

it('marks the answer to a question that was already seen', async () => {
  const question = buildQuestion({ heading: 'Level Crossings' });
  device.parliament.dataset.questions.push(question);
  await relaunchAfter(7 * HOUR_MS);
  question.answer = {
    ministerId: Object.values(MINISTER_IDS)[0],
    date: '2027-01-11',
    html: '<p>Ten.</p>',
  };

  await relaunchAfter(DAY_MS);

  expect(getNewLabels()).toEqual([expect.stringContaining('Level Crossings')]);
});
