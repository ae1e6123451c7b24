import { Fragment, type ReactNode } from "react";
import { Text as NativeText } from "react-native";
import MarkdownDisplay, { type ASTNode, type RenderRules } from "react-native-markdown-display";

import { createRenderer } from "@/components/markdown/create-renderer";
import { TermLink } from "@/components/markdown/term-link";
import { Text, type TextProps } from "@/components/ui/text";
import { inlineParser } from "@/lib/markdown/parsers";
import { mergeClasses } from "@/lib/theme/merge-classes";

const TERM_SCHEME = "term:";

export function renderChildren(node: ASTNode, children: ReactNode[]): ReactNode {
  return <Fragment key={node.key}>{children}</Fragment>;
}

/** Rules for the marks inside a paragraph. They inherit the style of the text around them. */
export function createMarkRules(codeClassName: string): RenderRules {
  return {
    text: (node) => node.content,
    softbreak: () => " ",
    hardbreak: (node) => <NativeText key={node.key}>{"\n"}</NativeText>,
    strong: (node, children) => (
      <NativeText key={node.key} className="font-bold">
        {children}
      </NativeText>
    ),
    em: (node, children) => (
      <NativeText key={node.key} className="font-semibold">
        {children}
      </NativeText>
    ),
    code_inline: (node) => (
      <NativeText key={node.key} className={mergeClasses("rounded-[5px] font-mono", codeClassName)}>
        {node.content}
      </NativeText>
    ),
    link: (node, children) => (
      <TermLink key={node.key} termId={String(node.attributes.href).replace(TERM_SCHEME, "")}>
        {children}
      </TermLink>
    ),
  };
}

const RENDERER = createRenderer({
  ...createMarkRules("bg-link/12"),
  body: renderChildren,
  textgroup: renderChildren,
  paragraph: (node, children) => renderChildren(node, [node.index > 0 && "\n\n", ...children]),
});

/** One `Text` with bold, code and glossary terms: for prompts, options and explanations. */
export function InlineMarkdown({ children, ...props }: TextProps & { children: string }) {
  return (
    <Text {...props}>
      <MarkdownDisplay markdownit={inlineParser} renderer={RENDERER}>
        {children}
      </MarkdownDisplay>
    </Text>
  );
}
