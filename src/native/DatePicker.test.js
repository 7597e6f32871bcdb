import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.useFakeTimers();

const PICKED_DATE = new Date('2027-03-11T12:00:00Z');

function pickDate(platform) {
  const onSelect = jest.fn();
  jest.replaceProperty(Platform, 'OS', platform);
  render(<DatePicker mode="date" value={new Date()} onSelect={onSelect} onClose={jest.fn()} />);
  act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, PICKED_DATE));
  return onSelect;
}

test('Android reports the date when its dialog is confirmed', () => {
  expect(pickDate('android').mock.calls).toEqual([[PICKED_DATE]]);
});

test('iOS reports the date once, after Done', () => {
  const onSelect = pickDate('ios');

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect.mock.calls).toEqual([[PICKED_DATE]]);
});
