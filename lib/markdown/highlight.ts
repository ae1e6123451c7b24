// The main module brings the grammars for XML, HTML, CSS and JavaScript.
import Prism from "prismjs";
import "prismjs/components/prism-bash";
import "prismjs/components/prism-diff";
import "prismjs/components/prism-graphql";
import "prismjs/components/prism-json";
import "prismjs/components/prism-http";
import "prismjs/components/prism-log";
import "prismjs/components/prism-protobuf";
import "prismjs/components/prism-sql";
import "prismjs/components/prism-yaml";

// Lessons write the messages of these protocols as JSON.
const LANGUAGE_ALIASES: Record<string, string> = { grpc: "json", websocket: "json" };

const TOKEN_NAMES_BY_CATEGORY = {
  comment: ["comment", "prolog", "doctype", "date", "time", "coord"],
  keyword: ["keyword", "tag", "property", "key", "selector", "header-name", "function", "info"],
  string: ["string", "attr-value", "url", "inserted"],
  literal: ["number", "boolean", "null", "attr-name", "parameter", "variable", "warning"],
  failure: ["error", "deleted"],
};

export type CodeCategory = keyof typeof TOKEN_NAMES_BY_CATEGORY;

export interface CodeSpan {
  text: string;
  category?: CodeCategory;
}

const CATEGORY_BY_TOKEN_NAME = new Map(
  Object.entries(TOKEN_NAMES_BY_CATEGORY).flatMap(([category, names]) =>
    names.map((name) => [name, category as CodeCategory]),
  ),
);

function flattenTokens(stream: Prism.TokenStream, inheritedCategory?: CodeCategory): CodeSpan[] {
  if (typeof stream === "string") return [{ text: stream, category: inheritedCategory }];
  if (Array.isArray(stream))
    return stream.flatMap((item) => flattenTokens(item, inheritedCategory));
  const category = [stream.type, stream.alias]
    .flat()
    .map((name) => CATEGORY_BY_TOKEN_NAME.get(name))
    .find(Boolean);
  return flattenTokens(stream.content, category ?? inheritedCategory);
}

/** Splits `code` into categorized spans. A `language` without a grammar gives one plain span. */
export function highlightCode(code: string, language: string): CodeSpan[] {
  const grammar = Prism.languages[LANGUAGE_ALIASES[language] ?? language];
  return flattenTokens(grammar ? Prism.tokenize(code, grammar) : code);
}
