import { fireEvent, fireEventAsync, screen } from "@testing-library/react-native";

/** Presses the elements that show `texts`, in order. */
export async function pressTexts(...texts: string[]): Promise<void> {
  for (const text of texts) await fireEventAsync.press(screen.getByText(text));
}

export function typeAnswer(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
