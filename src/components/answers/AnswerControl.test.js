import { act, screen } from '@testing-library/react-native';

import { buildItem } from '../../../dev/testing/records';
import { openTask, pressControl, typeText } from '../../../dev/testing/renderApp';

async function addPhoto() {
  await pressControl('button', 'Add a photo');
  await pressControl('button', /Choose from gallery/);
}

async function removePhoto() {
  await pressControl('button', /^Photo 1/);
  await pressControl('button', 'Remove photo');
  await pressControl('button', 'Remove');
}

function drawStroke() {
  const fireTouch = (name, position) =>
    act(() => {
      const nativeEvent = {
        pageX: position,
        pageY: position,
        locationX: position,
        locationY: position,
      };
      screen.getByRole('img', { name: /^Question/ }).props[name]({ nativeEvent });
    });
  fireTouch('onResponderGrant', 10);
  fireTouch('onResponderMove', 40);
  fireTouch('onResponderRelease', 40);
}

const clearValue = () => pressControl('button', 'Clear');

describe.each([
  ['yesno', () => pressControl('radio', 'Yes'), clearValue, 'Yes'],
  ['score5', () => pressControl('radio', '4, Good'), clearValue, '4 of 5'],
  ['choice', () => pressControl('radio', 'Blue'), clearValue, 'Blue'],
  ['multichoice', () => pressControl('checkbox', 'Blue'), clearValue, 'Blue'],
  ['signature', drawStroke, clearValue, 'Signed'],
  ['number', () => typeText('Question', '3,5'), clearValue, /^3.5$/],
  ['money', () => typeText('Question', '12,5'), clearValue, /^12.50$/],
  ['text', () => typeText('Question', 'Spotless'), clearValue, 'Spotless'],
  ['datetime', () => pressControl('button', 'Now'), clearValue, /2027/],
  ['photo', addPhoto, removePhoto, '1 photo'],
])('a %s item', (kind, fillAnswer, clearAnswer, expectedText) => {
  beforeEach(() => openTask({ items: [buildItem({ kind, options: ['Red', 'Blue'] })] }));

  test('starts unanswered', () => {
    expect(screen.getByText('0 of 1 answered')).toBeOnTheScreen();
  });

  test('counts as answered once filled', async () => {
    await fillAnswer();

    expect(screen.getByText('1 of 1 answered')).toBeOnTheScreen();
  });

  test('can be cleared', async () => {
    await fillAnswer();

    await clearAnswer();

    expect(screen.getByText('0 of 1 answered')).toBeOnTheScreen();
  });

  test('is shown read-only in the result', async () => {
    await fillAnswer();

    await pressControl('button', 'Submit');

    expect(screen.getByText('History')).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
