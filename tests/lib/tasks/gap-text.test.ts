import { splitGapText } from "@/lib/tasks/gap-text";

test("keeps a gap in one word with the symbols that touch it", () => {
  expect(splitGapText("Pay ${{fee}}. Done")).toEqual([
    [
      [{ kind: "text", text: "Pay " }],
      [
        { kind: "text", text: "$" },
        { kind: "gap", gapId: "fee" },
        { kind: "text", text: ". " },
      ],
      [{ kind: "text", text: "Done" }],
    ],
  ]);
});

test("keeps the indentation of a line", () => {
  expect(splitGapText("a\n  {{key}}")[1]).toEqual([
    [
      { kind: "text", text: "  " },
      { kind: "gap", gapId: "key" },
    ],
  ]);
});
