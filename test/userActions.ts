import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Takes the text for each field by its label. */
export function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function returnToForeground() {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  for (const state of ['background', 'active'] as const) {
    await act(async () => listeners.forEach((listener) => listener(state)));
  }
}
