import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Finds and presses in one step, because a press on an element that has been unmounted meanwhile does nothing. */
export function pressText(text: string | RegExp) {
  return waitFor(() => void fireEvent.press(screen.getByText(text)));
}

/** Presses the first button whose label or text is `name`. */
export async function pressButton(name: string | RegExp) {
  await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name })[0]));
}
