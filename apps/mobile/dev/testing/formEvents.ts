import { act, fireEvent, screen } from '@testing-library/react-native';

// Each function waits for its element, then for the validation and requests that the event starts.

export async function pressText(text: string | RegExp) {
  const element = await screen.findByText(text);
  await act(async () => void fireEvent.press(element));
}

export async function pressLabel(label: string | RegExp) {
  const element = await screen.findByLabelText(label);
  await act(async () => void fireEvent.press(element));
}

export async function typeText(label: string, text: string) {
  const element = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(element, text));
}
