import { fireEvent, render, renderAsync, screen } from "@testing-library/react-native";

import { InlineMarkdown } from "@/components/markdown/inline-markdown";
import { Markdown } from "@/components/markdown/markdown";
import { OpenTermContext } from "@/components/markdown/term-link";

test("marks only the row of a failing cell, and strips its delimiters", async () => {
  await renderAsync(
    <Markdown>{"| A | B |\n| - | - |\n| 1 | x == y |\n| 2 | ==No discount== |"}</Markdown>,
  );

  expect(screen.getAllByLabelText("Failing row")).toHaveLength(1);
  expect(screen.getByText("No discount")).toBeOnTheScreen();
});

test("keeps hyphens, quotes and HTML as written", () => {
  render(<Markdown>{`Run --force on "<b>main</b>"...`}</Markdown>);

  expect(screen.getByText(`Run --force on "<b>main</b>"...`)).toBeOnTheScreen();
});

test("numbers a list from its first number", () => {
  render(<Markdown>{"3. Pay\n4. Check"}</Markdown>);

  expect(screen.getByText("4.")).toBeOnTheScreen();
});

test("shows the whole of a highlighted code block", () => {
  render(<Markdown>{"```sql\nSELECT * FROM orders;\n```"}</Markdown>);

  expect(screen.getByText("SELECT * FROM orders;")).toBeOnTheScreen();
});

test("passes the ID of a pressed glossary term", () => {
  const openTerm = jest.fn();
  render(
    <OpenTermContext value={openTerm}>
      <Markdown>{"A [bug](term:defect) hides."}</Markdown>
    </OpenTermContext>,
  );

  fireEvent.press(screen.getByRole("link", { name: "bug" }));

  expect(openTerm).toHaveBeenCalledWith("defect");
});

test.each(["> 50", "1. Open", "- 5", "# comment"])(
  "the inline variant shows %s as text",
  (text) => {
    render(<InlineMarkdown>{text}</InlineMarkdown>);

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test("highlights a code block that is marked as runnable", () => {
  render(<Markdown>{'```grpc run\nGetProduct\n\n{"id": 104}\n```'}</Markdown>);

  // Only highlighting puts the number in an element of its own.
  expect(screen.getByText("104")).toBeOnTheScreen();
});
