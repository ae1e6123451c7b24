import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { GradeButtons } from "@/components/cards/grade-buttons";
import { NEW_CARD } from "@/lib/cards/schedule";

function renderGrades(fontScale: number): void {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale } });
  render(<GradeButtons schedule={NEW_CARD} onGrade={jest.fn()} />);
}

function listFlexBases(): unknown[] {
  return screen.getAllByRole("button").map((button) => button.props.style.flexBasis);
}

test("the four grades share one row at the default text size", () => {
  renderGrades(1);

  expect(listFlexBases()).toEqual([0, 0, 0, 0]);
});

test("the four grades take two rows at 200% text", () => {
  renderGrades(2);

  expect(listFlexBases()).toEqual(["40%", "40%", "40%", "40%"]);
});

test.each(["Again", "Hard", "Good", "Easy"])("%s grows to 200%% and is never cut off", (label) => {
  renderGrades(2);

  const { maxFontSizeMultiplier, numberOfLines } = screen.getByText(label).props;

  expect([maxFontSizeMultiplier, numberOfLines]).toEqual([2, undefined]);
});
