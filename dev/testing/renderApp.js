import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../../src/App';
import { Scenario } from './Scenario';

const appStateListeners = new Set();

AppState.addEventListener.mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export function advanceTime(durationMs = 1_000) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app on the scenario's phone, killing any that is running. */
export async function renderApp(scenario) {
  appStateListeners.clear();
  render(<App adapters={scenario.startProcess()} />);
  await advanceTime();
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await advanceTime();
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** @param {'active' | 'inactive' | 'background'} appState */
export async function setAppState(appState) {
  AppState.currentState = appState;
  act(() => appStateListeners.forEach(listener => listener(appState)));
  await advanceTime(0);
}

/** Signs in and opens the task of a new scenario. */
export async function openTask(templateFields, taskFields) {
  const scenario = await new Scenario(templateFields, taskFields).signIn();
  await renderApp(scenario);
  await pressControl('button', /Opening/);
  return scenario;
}

/** Signs in as the scenario's manager, and opens the screen that `name` leads to from Manage. */
export async function openManagerScreen(scenario, name) {
  await renderApp(await scenario.signIn(scenario.manager));
  await pressControl('tab', /Manage/);
  await pressControl('button', name);
}
