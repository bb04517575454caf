import { screen } from '@testing-library/react-native';

import { pressControl, queryControls } from '../support/actions';
import { REQUESTS, SERVER_ERROR } from '../support/requests';
import { device } from '../support/testDevice';

async function openBill() {
  await device.launchProfile();
  await pressControl('Bills', /Community Transport/);
}

describe('a bill', () => {
  it('shows its long title and its type', async () => {
    await openBill();

    expect(screen.getByText(/^A Bill to /)).toBeOnTheScreen();
    expect(screen.getByText(/^Private Members' Bill/)).toBeOnTheScreen();
  });

  it('lists its stages in both Houses, with future sittings marked', async () => {
    await openBill();

    const [commonsStage, , , lordsStage] = screen.getAllByTestId('bill-stage').slice(-4);
    expect(commonsStage).toHaveTextContent(/^3rd reading\s*Commons · 27 Oct 2026$/);
    expect(lordsStage).toHaveTextContent(/Lords\s*Scheduled for 25 Jan 2027 and 15 Feb 2027$/);
  });

  it('offers a retry when its stages fail', async () => {
    device.parliament.addRule({ match: REQUESTS.billStages, response: SERVER_ERROR });

    await openBill();

    expect(queryControls('Try again: The stages')).toHaveLength(1);
  });
});
