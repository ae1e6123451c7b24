import { parser } from "react-native-markdown-display";

import { blockParser } from "@/lib/markdown/parsers";
import { fitColumns, measureColumns } from "@/lib/markdown/table-columns";

test("measures the longest word and the longest cell of each column, without marks", () => {
  const source = "| Qty | Result |\n| - | - |\n| **10** | ==No discount== |\n| | `ok` |";
  const [table] = parser(source, (nodes) => nodes as never, blockParser);

  expect(measureColumns(table)).toEqual([
    { minLength: 3, maxLength: 3 },
    { minLength: 8, maxLength: 11 },
  ]);
});

test("counts a wide letter as 1.5 characters", () => {
  const [table] = parser("| Part |\n| - |\n| Scheme |", (nodes) => nodes as never, blockParser);

  expect(measureColumns(table)).toEqual([{ minLength: 6.5, maxLength: 6.5 }]);
});

describe("fitColumns", () => {
  const columns = [
    { minLength: 10, maxLength: 10 },
    { minLength: 30, maxLength: 30 },
  ];

  test.each([
    ["keeps columns that fit", 40, [10, 30]],
    ["narrows the widest column by the overflow", 28, [10, 18]],
    ["keeps the overflow if the column would get too narrow", 15, [10, 30]],
  ])("%s", (_title, availableLength, expected) => {
    expect(fitColumns(columns, availableLength).map(({ minLength }) => minLength)).toEqual(
      expected,
    );
  });
});
