import { fireEvent, screen } from "@testing-library/react-native";

/** Presses the elements that show `texts`, in order. */
export function pressTexts(...texts: string[]): void {
  for (const text of texts) fireEvent.press(screen.getByText(text));
}

export function typeAnswer(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
