import { setStringAsync } from 'expo-clipboard';
import { selectionAsync } from 'expo-haptics';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Share } from 'react-native';

import { isWebUrl } from '@/model/recordUrls';
import { showToast } from './toast';

export function openWebPage(url: string): void {
  if (!isWebUrl(url)) return;
  openBrowserAsync(url).catch(() => copyText(url, 'No browser opened, so the link was copied.'));
}

export function copyText(text: string, confirmation: string): void {
  setStringAsync(text).then(
    () => showToast(confirmation),
    () => showToast('That could not be copied.', 'error'),
  );
}

/** Copies `fallbackText` when no app on the device handles `url`. */
async function openUrlOrCopy(
  url: string,
  fallbackText: string,
  confirmation: string,
): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    // iOS also rejects when the user cancels its prompt, and in that case a handler exists.
    const hasHandler = await Linking.canOpenURL(url).catch(() => false);
    if (!hasHandler) copyText(fallbackText, confirmation);
  }
}

export function openEmailApp(mailtoUrl: string, address: string): void {
  void openUrlOrCopy(mailtoUrl, address, 'This device has no mail app, so the address was copied.');
}

export function openPhoneApp(dialString: string, number: string): void {
  void openUrlOrCopy(
    `tel:${dialString}`,
    number,
    'This device has no phone app, so the number was copied.',
  );
}

export function openMessagingApp(dialString: string, number: string): void {
  void openUrlOrCopy(
    `sms:${dialString}`,
    number,
    'This device has no messaging app, so the number was copied.',
  );
}

export function shareText(message: string): void {
  Share.share({ message }).catch(() =>
    copyText(message, 'Sharing is not available, so the text was copied.'),
  );
}

export function playSelectionHaptic(): void {
  // Haptics are decoration, so a device without them is not an error.
  selectionAsync().catch(() => undefined);
}
