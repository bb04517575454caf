import { screen } from '@testing-library/react-native';

import { buildQuestion, buildSpeech } from '../fakes/parliament/builders';
import { MINISTER_IDS } from '../fakes/parliament/sampleMemberIds';
import { pressControl, queryControls, submitText } from '../support/actions';
import { getCardLabels, readWholeList } from '../support/lists';
import { REQUESTS, SERVER_ERROR } from '../support/requests';
import { device } from '../support/testDevice';

const SEARCH = 'Search speeches and answers';
const FILLER = 'These words only add length. '.repeat(30);

const getTitles = () => getCardLabels().map((label) => label.split('. ')[1]);
const getHighlights = () =>
  screen.getAllByTestId('highlight').map((element) => element.props.children);

function buildAnsweredQuestion(heading, date, html) {
  return buildQuestion({
    heading,
    date,
    answer: { ministerId: Object.values(MINISTER_IDS)[0], date, html },
  });
}

async function searchFor(text) {
  await pressControl(SEARCH);
  await submitText(SEARCH, text);
}

beforeEach(async () => {
  device.store.setAccount('oneOff');
  Object.assign(device.parliament.dataset, {
    speeches: [
      buildSpeech({
        title: 'Both words',
        date: '2027-01-04',
        text: `${FILLER}An island needs its ferry. ${FILLER}`,
      }),
      buildSpeech({ title: 'One word', date: '2027-01-03', text: 'The ferry is late.' }),
    ],
    questions: [
      buildAnsweredQuestion('Phrase', '2026-12-01', `<p>${FILLER}The island ferry is funded.</p>`),
      buildAnsweredQuestion('Words apart', '2026-12-02', '<p>The island has a ferry.</p>'),
    ],
  });
  await device.launchProfile();
});

it('matches all words in speeches and the exact phrase in answers, newest first', async () => {
  await searchFor('island ferry');

  expect(getTitles()).toEqual(['Both words', 'Phrase']);
});

it('centres the snippet on the term', async () => {
  await searchFor('island');

  expect(getCardLabels()[0]).toMatch(/….{80,120}island.{80,120}…$/);
});

it('highlights the terms', async () => {
  await searchFor('ISLAND Ferry');

  expect(getHighlights().sort()).toEqual(['ferry', 'island', 'island ferry']);
});

it('attributes a match in an answer to the minister', async () => {
  await searchFor('island ferry');

  expect(getCardLabels()[1]).toContain('From the minister’s answer.');
});

it('highlights the term in Item Detail', async () => {
  await searchFor('island ferry');

  await pressControl(/Phrase/);

  expect(getHighlights()).toEqual(['island ferry']);
});

it('treats punctuation and regex characters as text', async () => {
  await searchFor('(island.*) "ferry": [');

  expect(getTitles()).toContain('Both words');
  expect(queryControls(/^Try again/)).toEqual([]);
});

it('says when nothing matches in any year', async () => {
  await searchFor('zebra');

  expect(screen.getByText('No speeches or questions match “zebra”.')).toBeOnTheScreen();
});

it('does not report no match when a source failed', async () => {
  device.parliament.addRule({ match: REQUESTS.speeches, response: SERVER_ERROR });

  await searchFor('zebra');

  expect(queryControls('Try again: Speeches')).toHaveLength(1);
  expect(screen.queryByText(/match/)).toBeNull();
});

it('pages through older matches', async () => {
  const dates = ['2025-03-03', '2022-03-03', '2020-03-03'];
  device.parliament.dataset.speeches = dates.flatMap((date) =>
    Array.from({ length: 30 }, () => buildSpeech({ date, text: 'The viaduct.' })),
  );

  await searchFor('viaduct');

  expect(await readWholeList()).toHaveLength(90);
});

it('fetches full answers only for mounted rows', async () => {
  device.parliament.dataset.questions = Array.from({ length: 80 }, () =>
    buildAnsweredQuestion('Viaducts', '2026-12-01', `<p>${FILLER}The viaduct.</p>`),
  );

  await searchFor('viaduct');

  expect(device.getRequestUrls(REQUESTS.questionDetail)).toHaveLength(getCardLabels().length);
  expect(getCardLabels().length).toBeLessThan(30);
});

it('searches saved items while offline, and says so', async () => {
  await device.setIsOnline(false);

  await searchFor('ferry island');

  expect(getTitles()).toEqual(['Both words']);
  expect(screen.getByText(/only saved items were searched/)).toBeOnTheScreen();
});

it('does not store what was searched for', async () => {
  await searchFor('zebra');

  expect(JSON.stringify([...device.storage.rows])).not.toContain('zebra');
});
