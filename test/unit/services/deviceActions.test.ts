import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { openEmailApp, openMessagingApp, openPhoneApp } from '@/services/deviceActions';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe.each([
  { url: 'tel:02072190000', openApp: () => openPhoneApp('02072190000', 'the text') },
  { url: 'sms:07700900000', openApp: () => openMessagingApp('07700900000', 'the text') },
  {
    url: 'mailto:mp@example.org',
    openApp: () => openEmailApp('mailto:mp@example.org', 'the text'),
  },
])('$url', ({ url, openApp }) => {
  it('opens in its app', () => {
    Linking.openURL.mockResolvedValue(true);

    openApp();

    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });

  it('leaves the clipboard unchanged when the system prompt is cancelled', async () => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
    Linking.canOpenURL.mockResolvedValue(true);

    openApp();
    await jest.runAllTimersAsync();

    expect(setStringAsync).not.toHaveBeenCalled();
  });

  it.each([
    { name: 'resolves to false', canOpenURL: async () => false },
    { name: 'rejects', canOpenURL: () => Promise.reject(new Error('Unlisted scheme')) },
  ])('is copied when canOpenURL $name', async ({ canOpenURL }) => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
    Linking.canOpenURL.mockImplementation(canOpenURL);

    openApp();
    await jest.runAllTimersAsync();

    expect(setStringAsync).toHaveBeenCalledWith('the text');
  });
});
