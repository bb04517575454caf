import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { advanceTime, settleApp } from './time';

type Element = ReturnType<typeof screen.getByRole>;

const CONTROL_ROLE = /^(button|link|tab|radio)$/;
const CARD_LABEL = /^(Vote|Speech|Question|Bill), /;
const SCROLL_STEP = 1400;

export function queryControls(name: string | RegExp): Element[] {
  return screen.queryAllByRole(CONTROL_ROLE, { name });
}

export async function pressControl(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    const [control] = screen.getAllByRole(CONTROL_ROLE, { name });
    if (control) fireEvent.press(control);
    await settleApp();
  }
}

export async function typeText(fieldLabel: string, text: string): Promise<void> {
  fireEvent.changeText(getField(fieldLabel), text);
  await settleApp();
}

export async function submitText(fieldLabel: string, text: string): Promise<void> {
  fireEvent.changeText(getField(fieldLabel), text);
  fireEvent(getField(fieldLabel), 'submitEditing');
  await settleApp();
}

function getField(label: string): Element {
  const field = screen.getAllByLabelText(label).find((element) => 'onChangeText' in element.props);
  if (!field) throw new Error(`No text field has the label "${label}"`);
  return field;
}

export async function searchFor(
  kind: 'Postcode' | 'Name' | 'Constituency',
  text: string,
): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name: kind }));
  await submitText(kind, text);
}

export async function setMyMp(isMyMp = true): Promise<void> {
  fireEvent(screen.getByRole('switch', { name: 'Set as my MP' }), 'valueChange', isMyMp);
  await settleApp();
}

/** The navigation bar is native, so this sends the event of its Back button. */
export async function goBack(): Promise<void> {
  const topScreen = screen.UNSAFE_root.findAll(
    (node) => String(node.type) === 'RNSScreen' && 'onDismissed' in node.props,
  ).at(-1);
  if (topScreen) fireEvent(topScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } });
  await settleApp();
}

function getList(): Element {
  const list = screen.getAllByTestId('list').at(-1);
  if (!list) throw new Error('No list is on screen');
  return list;
}

export async function pullToRefresh(): Promise<void> {
  act(() => void getList().props.refreshControl.props.onRefresh());
  await settleApp();
}

export async function scrollTo(offset: number): Promise<void> {
  fireEvent.scroll(getList(), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: Number.MAX_SAFE_INTEGER },
      layoutMeasurement: { width: 400, height: 1500 },
    },
  });
  await advanceTime(200);
}

/** FlashList recycles its views, so only a cell's offset tells its position. */
function getOffset(element: Element | null): number {
  if (!element) return 0;
  const top = StyleSheet.flatten(element.props.style)?.top;
  return typeof top === 'number' ? top : getOffset(element.parent);
}

function getMountedRows(label: RegExp): [offset: number, label: string][] {
  return screen
    .queryAllByLabelText(label)
    .map((element): [number, string] => [
      getOffset(element),
      element.props['aria-label'] ?? element.props.accessibilityLabel,
    ])
    .sort(([first], [second]) => first - second);
}

/** The labels of the mounted rows, from the top. */
export function getCardLabels(label = CARD_LABEL): string[] {
  return getMountedRows(label).map(([, text]) => text);
}

/** Scrolls until no further row appears, and returns the label of every row. */
export async function readWholeList(label = CARD_LABEL): Promise<string[]> {
  const labelsByOffset = new Map<number, string>();
  for (
    let offset = 0, previousSize = -1;
    labelsByOffset.size > previousSize;
    offset += SCROLL_STEP
  ) {
    previousSize = labelsByOffset.size;
    await scrollTo(offset);
    getMountedRows(label).forEach(([rowOffset, text]) => labelsByOffset.set(rowOffset, text));
  }
  return [...labelsByOffset].sort(([first], [second]) => first - second).map(([, text]) => text);
}
