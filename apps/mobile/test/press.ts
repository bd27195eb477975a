import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text));
}

/** Presses the first button whose label or text is `name`. */
export async function pressButton(name: string | RegExp) {
  const [button] = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
