import { blockParser, stripMarkdown } from "@/lib/markdown/parsers";

/** The text of `markdown` for a speech engine, with a pause after each block and table cell. */
export function convertToSpeech(markdown: string): string {
  return blockParser
    .parse(markdown, {})
    .map((token) => (token.type === "inline" ? stripMarkdown(token.content) : token.content).trim())
    .filter(Boolean)
    .map((text) => (/[.!?:]$/.test(text) ? text : `${text}.`))
    .join(" ");
}
