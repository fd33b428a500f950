import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits for an enabled control with `role` and the accessible `name`, then presses the topmost. */
export async function pressControl(name, role = 'button') {
  const options = { name, disabled: false };
  let control;
  // A render can replace the control before `findAllByRole` resolves, and its press would be lost.
  while (!control) {
    await screen.findAllByRole(role, options);
    control = screen.queryAllByRole(role, options).at(-1);
  }
  fireEvent.press(control);
}

export function openTab(label) {
  return pressControl(new RegExp(`^${label}`), 'tab');
}

export async function typeText(fieldLabel, text) {
  fireEvent.changeText(await screen.findByLabelText(fieldLabel), text);
}

/** Asserts that `text` appears before the timeout. */
export async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

/** Asserts that `text` is absent before the timeout, also from the screen behind a sheet. */
export function expectTextRemoved(text) {
  return waitFor(() =>
    expect(screen.queryByText(text, { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
}
