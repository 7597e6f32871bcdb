import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { ZoomablePhoto } from './ZoomablePhoto';

jest.useFakeTimers();

const getViewport = () => screen.getByLabelText('Photo');

function sendTouches(eventName, ...points) {
  const touches = points.map(([locationX, locationY]) => ({ locationX, locationY }));
  fireEvent(getViewport(), eventName, { nativeEvent: { touches } });
}

function tapTwice(point, intervalMs = 100) {
  for (let index = 0; index < 2; index += 1) {
    jest.advanceTimersByTime(intervalMs);
    sendTouches('responderStart', point);
    sendTouches('responderEnd');
    sendTouches('responderRelease');
  }
}

function getTransform() {
  return Object.assign({}, ...StyleSheet.flatten(getViewport().children[0].props.style).transform);
}

beforeEach(() => {
  render(<ZoomablePhoto uri="photo.jpg" label="Photo" />);
  fireEvent(getViewport(), 'layout', { nativeEvent: { layout: { width: 400, height: 600 } } });
});

test('a pinch zooms around its midpoint', () => {
  sendTouches('responderStart', [250, 300], [350, 300]);

  sendTouches('responderMove', [200, 300], [400, 300]);

  expect(getTransform()).toEqual({ scale: 2, translateX: -100, translateY: 0 });
});

test('a pinch does not shrink the photo below its fitted size', () => {
  sendTouches('responderStart', [100, 300], [300, 300]);

  sendTouches('responderMove', [190, 300], [210, 300]);

  expect(getTransform().scale).toBe(1);
});

test('a double tap zooms in on its point', () => {
  tapTwice([300, 300]);

  expect(getTransform()).toEqual({ scale: 2.5, translateX: -150, translateY: 0 });
});

test('a second double tap zooms out', () => {
  tapTwice([300, 300]);

  tapTwice([300, 300]);

  expect(getTransform().scale).toBe(1);
});

test('two slow taps do not zoom', () => {
  tapTwice([300, 300], 1_000);

  expect(getTransform().scale).toBe(1);
});

test('a drag stops at the edge of the zoomed photo', () => {
  tapTwice([200, 300]);
  sendTouches('responderStart', [0, 300]);

  sendTouches('responderMove', [400, 300]);

  expect(getTransform().translateX).toBe(300);
});
