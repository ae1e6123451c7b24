import { MarkdownIt } from "react-native-markdown-display";

/** Set on a table cell written as `==text==`, and on its row. */
export const FAILING_ATTRIBUTE = "data-failing";

const FAILING_CELL = /^==(.+)==$/;

function markFailingCells(parser: MarkdownIt): void {
  parser.core.ruler.before("inline", "failing_cell", ({ tokens }) => {
    let rowIndex = 0;
    tokens.forEach((token, index) => {
      if (token.type === "tr_open") rowIndex = index;
      const cell = tokens[index - 1];
      if (cell?.type !== "td_open" || !FAILING_CELL.test(token.content)) return;
      token.content = token.content.replace(FAILING_CELL, "$1");
      cell.attrSet(FAILING_ATTRIBUTE, "true");
      tokens[rowIndex]?.attrSet(FAILING_ATTRIBUTE, "true");
    });
  });
}

const INLINE_RULES = ["backticks", "emphasis", "escape", "link", "newline"];

/** Reads block syntax, such as a leading `>` or `1.`, as text. */
export const inlineParser = MarkdownIt("zero").enable(INLINE_RULES);

/** Enables only the syntax of docs/content.md. The typographer would turn `--flag` into a dash. */
export const blockParser = MarkdownIt("zero")
  .enable([...INLINE_RULES, "blockquote", "fence", "list", "table"])
  .use(markFailingCells);

function joinInlineText(tokens: { type: string; content: string }[]): string {
  return tokens.map((token) => (token.type === "softbreak" ? " " : token.content)).join("");
}

/** The text of inline markdown without its marks, for accessibility labels and announcements. */
export function stripMarkdown(source: string): string {
  return joinInlineText(
    inlineParser.parseInline(source, {}).flatMap((token) => token.children ?? []),
  );
}

/** The text of markdown with tables, lists and code, on one line. A dot separates table cells. */
export function stripBlockMarkdown(source: string): string {
  return blockParser
    .parse(source, {})
    .map((token, index, tokens) => {
      const isNextCell =
        token.type === "td_open" ||
        (token.type === "th_open" && tokens[index - 1]?.type === "th_close");
      if (isNextCell) return "·";
      return token.children ? joinInlineText(token.children) : token.content;
    })
    .join(" ")
    .replace(/\s+/g, " ")
    .trim();
}
