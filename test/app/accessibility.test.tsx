import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressControl, searchFor } from '../support/actions';
import { device } from '../support/testDevice';
import { visitAllScreens } from '../support/visitAllScreens';

const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'switch'];

function findElements(isMatch) {
  return screen.UNSAFE_root.findAll(
    (node) =>
      typeof node.type === 'string' && isMatch(node.props) && !isHiddenFromAccessibility(node),
  );
}

function getText(node) {
  if (typeof node === 'string') return node;
  return node.props['aria-hidden'] ? '' : node.children.map(getText).join('');
}

function describeControl(node) {
  const { role, accessibilityRole, accessibilityLabel, 'aria-label': label } = node.props;
  return {
    role: node.type === 'TextInput' ? 'textbox' : (role ?? accessibilityRole),
    name: label ?? accessibilityLabel ?? getText(node),
  };
}

it('gives every control on every screen a role and a name', async () => {
  const controls = [];

  await visitAllScreens(() => {
    const elements = findElements(
      (props) => props.onClick ?? props.onPress ?? props.onChange ?? props.onChangeText,
    );
    controls.push(...elements.map(describeControl));
  });

  expect(controls.length).toBeGreaterThan(200);
  expect(
    controls.filter(
      ({ role, name }) => ![...CONTROL_ROLES, 'textbox'].includes(role) || !/\w/.test(name),
    ),
  ).toEqual([]);
});

it('lets the text on every screen scale', async () => {
  const fixedTexts = [];

  await visitAllScreens(() =>
    fixedTexts.push(...findElements((props) => props.allowFontScaling === false).map(getText)),
  );

  expect(fixedTexts).toEqual([]);
});

it('exposes the selected chip and tab', async () => {
  await device.launchProfile();

  await pressControl('Speeches');

  expect(screen.getByRole('button', { selected: true })).toHaveTextContent('Speeches');
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Activity');
});

it('announces the number of results', async () => {
  await device.launchApp();

  await searchFor('Name', 'Smith');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('4 matches for “Smith”');
});

it('announces a toast', async () => {
  await device.launchApp();

  await pressControl('Settings', /^Clear cache/);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Cache cleared.');
});
