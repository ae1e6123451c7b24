import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { GradeButtons } from "@/components/cards/grade-buttons";
import { NEW_CARD } from "@/lib/cards/schedule";

test.each([
  { fontScale: 1, flexBasis: 0 },
  { fontScale: 2, flexBasis: "40%" },
] as const)(
  "at font scale $fontScale a grade has flex basis $flexBasis",
  ({ fontScale, flexBasis }) => {
    Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale } });

    render(<GradeButtons schedule={NEW_CARD} onGrade={jest.fn()} />);

    expect(screen.getByLabelText("Again, 1 day")).toHaveStyle({ flexBasis });
  },
);
