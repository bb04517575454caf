import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import '../../index';
import { flushPendingWork } from '../support/time';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const [[Root]] = registerRootComponent.mock.calls;

beforeEach(() => {
  jest.useFakeTimers();
  hideSplashScreen.mockClear();
});

it('starts where no store exists', async () => {
  render(<Root />);

  await flushPendingWork();

  expect(screen.getByText('Find your MP')).toBeOnTheScreen();
});

it('holds the splash screen until the stored state is ready', async () => {
  render(<Root />);
  expect(hideSplashScreen).not.toHaveBeenCalled();

  await flushPendingWork();

  expect(hideSplashScreen).toHaveBeenCalled();
});
