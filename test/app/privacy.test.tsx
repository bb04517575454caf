import { REQUESTS } from '../support/requests';
import { device } from '../support/testDevice';
import { visitAllScreens } from '../support/visitAllScreens';

const POSTCODE = /NW9[^a-z]*4ZZ/i;

describe('after every screen is visited', () => {
  beforeEach(() => visitAllScreens(() => undefined));

  it('contacts only parliament.uk, over HTTPS', () => {
    const urls = device.getRequestUrls();

    expect(urls.length).toBeGreaterThan(20);
    expect(urls.filter((url) => !/^https:\/\/[\w-]+\.parliament\.uk\//.test(url))).toEqual([]);
  });

  it('sends the postcode only in the lookup', () => {
    expect(device.getRequestUrls(POSTCODE)).toEqual([expect.stringMatching(REQUESTS.seatSearch)]);
  });

  it('keeps the postcode out of the cache', () => {
    const rows = [...device.storage.rows].filter((row) => POSTCODE.test(row.join()));

    expect(rows.map(([key]) => key).sort()).toEqual(['user/lookups', 'user/myMp']);
  });
});
