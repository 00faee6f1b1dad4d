import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert, AppState } from 'react-native';

const TIME_STEP_MS = 1000;

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  // The handler's promise is not awaited: it may wait for an alert or a withheld reply.
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Calls an event handler of a fake native view. */
export async function fireViewEvent(testId, eventName, ...payload) {
  const view = await screen.findByTestId(testId);
  await act(async () => fireEvent(view, eventName, ...payload));
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}

export function isSwitchOn(label) {
  const { props } = screen.getByLabelText(label);
  return props.value ?? props.on;
}

export async function toggleSwitch(label) {
  // Testing Library's role queries do not match Android's native switch.
  const control = await screen.findByLabelText(label);
  await act(async () => void fireEvent(control, 'valueChange', !isSwitchOn(label)));
}

/** Presses a button of the latest native alert. */
export async function pressAlertButton(text) {
  await waitFor(() => expect(Alert.alert).toHaveBeenCalled());
  const [, , buttons] = Alert.alert.mock.lastCall;
  await act(async () => void buttons.find((button) => button.text === text).onPress());
}

export async function simulateAppState(status) {
  await act(async () => AppState.emitChange(status));
}

/** Requires `jest.useFakeTimers()` before the timer starts. Real timers return after each test. */
export async function advanceTime(durationMs) {
  // Promises settle between steps. advanceTimersByTimeAsync would yield after every animation frame.
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    await act(async () => jest.advanceTimersByTime(Math.min(remainingMs, TIME_STEP_MS)));
  }
}
