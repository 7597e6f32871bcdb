import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { NumberStepper } from './NumberStepper';

function PointsStepper() {
  const [value, setValue] = useState(null);
  return <NumberStepper label="Points" value={value} max={50} onChange={setValue} />;
}

function typeCharacters(text) {
  for (const character of text) {
    const input = screen.getByLabelText('Points');
    fireEvent.changeText(input, input.props.value + character);
  }
}

test.each([
  ['2.5', 2],
  ['2,5', 2],
  ['75', 50],
])('typing %j says that it counts as %i', (text, expectedValue) => {
  render(<PointsStepper />);

  typeCharacters(text);

  expect(
    screen.getByText(`Use a whole number from 0 to 50. This counts as ${expectedValue}.`),
  ).toBeVisible();
});

test.each([
  ['४', 4],
  ['', null],
])('the text %j sets a clearable stepper to %j', (text, expectedValue) => {
  const onChange = jest.fn();
  render(<NumberStepper label="Points" value={3} max={5} isClearable onChange={onChange} />);

  fireEvent.changeText(screen.getByLabelText('Points'), text);

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
