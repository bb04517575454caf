import { fireEvent, screen } from '@testing-library/react-native';

import { getMountedRows } from './lists';
import { flushPendingWork } from './time';

export type TestElement = ReturnType<typeof screen.getByRole>;

const CONTROL_ROLE = /^(button|link|tab|radio)$/;

export function queryControls(name: string | RegExp): TestElement[] {
  return screen.queryAllByRole(CONTROL_ROLE, { name });
}

/** Fails unless each name matches exactly one control. */
export async function pressControl(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    fireEvent.press(screen.getByRole(CONTROL_ROLE, { name }));
    await flushPendingWork();
  }
}

/** Presses the topmost row of those that `label` matches. */
export async function pressFirstRow(label: RegExp): Promise<void> {
  const [row] = getMountedRows(label);
  if (!row) throw new Error(`No row matches ${label}`);
  fireEvent.press(row.element);
  await flushPendingWork();
}

export async function typeText(fieldLabel: string, text: string): Promise<void> {
  fireEvent.changeText(getField(fieldLabel), text);
  await flushPendingWork();
}

export async function submitText(fieldLabel: string, text: string): Promise<void> {
  fireEvent.changeText(getField(fieldLabel), text);
  fireEvent(getField(fieldLabel), 'submitEditing');
  await flushPendingWork();
}

function getField(label: string): TestElement {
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
  await flushPendingWork();
}

/** The navigation bar is native, so this sends the event of its Back button. */
export async function goBack(): Promise<void> {
  const topScreen = screen.UNSAFE_root.findAll(
    (node) => String(node.type) === 'RNSScreen' && 'onDismissed' in node.props,
  )
    .slice(1)
    .at(-1);
  if (!topScreen) throw new Error('No screen is above the first one');
  fireEvent(topScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } });
  await flushPendingWork();
}
