// What the browser preview cannot show.
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { openTask, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { Scenario } from '../../../dev/testing/Scenario';
import { MAX_CONTENT_WIDTH } from '../../theme';
import { FieldError } from './FieldError';
import { PressableSurface } from './PressableSurface';
import { ScreenLayout } from './ScreenLayout';

jest.useFakeTimers();

function listViewStyles() {
  return screen.UNSAFE_root.findAllByType(View).map(
    view => StyleSheet.flatten(view.props.style) ?? {},
  );
}

test('every row of a grouped list sets all four border widths', async () => {
  const scenario = new Scenario();
  [1, 2].forEach(() => scenario.addTask());
  await renderApp(await scenario.signIn());

  const rowStyles = listViewStyles().filter(
    style => style.overflow === 'hidden' && style.borderLeftWidth,
  );

  expect(rowStyles.map(style => [style.borderTopWidth, style.borderBottomWidth])).toEqual([
    [1, 0],
    [0, 0],
    [0, 1],
  ]);
});

test('a ripple is drawn over the background, and not in its place', () => {
  render(<PressableSurface onPress={jest.fn()} />);

  expect(screen.UNSAFE_getByType(TouchableRipple).props.background).toMatchObject({
    borderless: false,
    foreground: true,
  });
});

test.each([
  ['ios', [['Enter a name.', { queue: true }]]],
  ['android', []],
])('on %s, a field error makes the announcements %j', (platform, expectedCalls) => {
  const replacement = jest.replaceProperty(Platform, 'OS', platform);
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

  render(<FieldError message="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual(expectedCalls);
  replacement.restore();
});

test('VoiceOver reads a message', async () => {
  await openTask();

  await pressControl('button', 'Save draft');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Draft saved',
    { queue: true },
  );
});

test('a tablet centres the content at its maximum width', () => {
  render(<ScreenLayout />);

  const margin = (Dimensions.get('window').width - MAX_CONTENT_WIDTH) / 2;
  expect(listViewStyles()).toContainEqual({ flex: 1, paddingLeft: margin, paddingRight: margin });
});

describe('the keyboard is dismissed', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  test('when a sheet closes', async () => {
    await openTask();
    await pressControl('button', 'Photo');
    dismissKeyboard.mockClear();

    await pressControl('button', 'Close');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('before a screen leaves', async () => {
    await openTask();
    let wasFormMounted = false;
    dismissKeyboard.mockImplementationOnce(() => {
      wasFormMounted = screen.queryByText('Submit') !== null;
    });

    await pressControl('button', 'Back');

    expect(wasFormMounted).toBe(true);
  });
});
