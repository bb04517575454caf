import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import type { TestElement } from './actions';
import { advanceTime, flushPendingWork } from './time';

const CARD_LABEL = /^(Vote|Speech|Question|Bill), /;
const SCROLL_STEP = 1400;
/** FlashList reports a row as viewable after this delay. */
export const MINIMUM_VIEW_TIME_MS = 250;

function getList(): TestElement {
  const list = screen.getAllByTestId('list').at(-1);
  if (!list) throw new Error('No list is on screen');
  return list;
}

export async function pullToRefresh(): Promise<void> {
  act(() => void getList().props.refreshControl.props.onRefresh());
  await flushPendingWork();
}

export async function scrollTo(offset: number): Promise<void> {
  fireEvent.scroll(getList(), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: Number.MAX_SAFE_INTEGER },
      layoutMeasurement: { width: 400, height: 1500 },
    },
  });
  await advanceTime(MINIMUM_VIEW_TIME_MS);
}

/** FlashList recycles its views, so only a cell's offset tells its position. */
function getOffset(element: TestElement | null): number {
  if (!element) return 0;
  const top = StyleSheet.flatten(element.props.style)?.top;
  return typeof top === 'number' ? top : getOffset(element.parent);
}

export function getMountedRows(
  label: RegExp,
): { offset: number; text: string; element: TestElement }[] {
  return screen
    .queryAllByLabelText(label)
    .map((element) => ({
      offset: getOffset(element),
      text: element.props['aria-label'] ?? element.props.accessibilityLabel,
      element,
    }))
    .sort((first, second) => first.offset - second.offset);
}

/** The labels of the mounted rows, from the top. */
export function getCardLabels(label = CARD_LABEL): string[] {
  return getMountedRows(label).map(({ text }) => text);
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
    getMountedRows(label).forEach((row) => labelsByOffset.set(row.offset, row.text));
  }
  return [...labelsByOffset].sort(([first], [second]) => first - second).map(([, text]) => text);
}
