import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { ResultGrid } from "@/components/sql-console/result-grid";

const RESULT = {
  command: "SELECT",
  line: 1,
  columns: ["id"],
  rows: [[104]],
  rowCount: 1,
  changedRowCount: 0,
};

test.each([
  [1, 44],
  [2, 68],
])("at a font scale of %d, a three-digit column is %d points wide", (fontScale, width) => {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });

  render(<ResultGrid result={RESULT} />);

  expect(screen.getByText("104")).toHaveStyle({ width });
});
