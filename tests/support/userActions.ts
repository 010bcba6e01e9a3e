import { act, fireEvent, screen } from '@testing-library/react-native';

/** React commits once per `act`, so a chain of dependent queries needs several. */
const SETTLE_STEP_COUNT = 4;

/** Advances the fake timers by `durationMillis`, then lets queries and renders settle. */
export async function advanceTime(durationMillis = 20) {
  await act(() => jest.advanceTimersByTimeAsync(durationMillis));
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Runs `task`, which changes services or stand-ins, and lets the screen follow. */
export async function applyChange<T>(task: () => T | Promise<T>): Promise<T> {
  let result!: T;
  await act(async () => {
    result = await task();
  });
  await advanceTime();
  return result;
}

/** Presses the frontmost control with `role` and `name`, waiting for it to appear. */
export async function pressControl(role: string, name: string | RegExp) {
  const controls = await screen.findAllByRole(role, { name });
  await applyChange(() => fireEvent.press(controls.at(-1)!));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: 'Athletes' | 'Sessions' | 'Exercises' | 'Machines') {
  return pressControl('tab', name);
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await applyChange(() => fireEvent.changeText(field, text));
}
