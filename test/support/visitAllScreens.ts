import { goBack, pressControl, pressFirstRow, searchFor, setMyMp, submitText } from './actions';
import { device } from './testDevice';

const SEARCH = 'Search this MP’s record';

/** Visits every screen, locked and unlocked, and calls `inspectScreen` on each. */
export async function visitAllScreens(inspectScreen: () => void): Promise<void> {
  async function visitScreen(...controlNames: (string | RegExp)[]): Promise<void> {
    for (const name of controlNames) {
      await (typeof name === 'string' ? pressControl(name) : pressFirstRow(name));
    }
    inspectScreen();
  }
  async function visitAndReturn(...controlNames: (string | RegExp)[]): Promise<void> {
    await visitScreen(...controlNames);
    await goBack();
  }

  await device.launchApp();
  inspectScreen();
  await searchFor('Name', 'Smith');
  await visitAndReturn();
  await searchFor('Postcode', 'NW9 4ZZ');
  await setMyMp();
  await visitScreen('Bookmark this MP');
  await visitScreen('Votes');
  await visitScreen(/^Vote, /);
  await visitAndReturn(/^About this bill/);
  await goBack();
  await visitScreen('Speeches', /^Speech, /);
  await visitAndReturn(/^Read the whole debate/);
  await goBack();
  await visitAndReturn('Bills', /^Bill, /);
  await visitAndReturn(SEARCH);

  await visitScreen('Summary');
  await visitScreen(/^Get the Summary/);
  await visitScreen('Buy once');
  await visitAndReturn(/^Speeches: /);
  await goBack();
  await visitScreen(/^Go to a month/);
  await pressControl('Close');
  await visitAndReturn('Questions', /Pharmacy: Closures/);
  await pressControl(SEARCH);
  await submitText(SEARCH, 'bus');
  await visitAndReturn();

  await visitScreen('Roles & Committees');
  await visitScreen('Interests');
  await visitAndReturn('Contact');
  inspectScreen();
  await visitScreen('Settings');
  await visitAndReturn('Privacy policy');
  await visitAndReturn('Terms of use');
}
