import type { ReactNode } from "react";
import { View } from "react-native";
import MarkdownDisplay, { type ASTNode, type RenderRules } from "react-native-markdown-display";

import { CodeBlock } from "@/components/markdown/code-block";
import { createRenderer } from "@/components/markdown/create-renderer";
import { createMarkRules, renderChildren } from "@/components/markdown/inline-markdown";
import { isFailingNode, Table, TableCell, TableRow } from "@/components/markdown/table";
import { RunnableBlock } from "@/components/sandbox/runnable-block";
import { Text } from "@/components/ui/text";
import { blockParser } from "@/lib/markdown/parsers";
import { listPrecedingFences, readFence } from "@/lib/sandbox/runnable-blocks";
import { mergeClasses } from "@/lib/theme/merge-classes";

function getTextClasses(parent: ASTNode | undefined): string | undefined {
  if (parent?.type === "th") return "font-semibold text-[12px] leading-[16px] text-muted";
  if (parent?.type !== "td") return undefined;
  return mergeClasses(
    "text-[14px] leading-[20px]",
    isFailingNode(parent) && "font-semibold text-error",
  );
}

function renderList(node: ASTNode, children: ReactNode[]): ReactNode {
  return (
    <View key={node.key} role="list" className="gap-2">
      {children}
    </View>
  );
}

function renderListItem(node: ASTNode, children: ReactNode[], [list]: ASTNode[]): ReactNode {
  const marker =
    list?.type === "ordered_list" ? `${Number(list.attributes.start ?? 1) + node.index}.` : "•";
  return (
    <View key={node.key} role="listitem" className="flex-row gap-1.5">
      <Text className="min-w-5 text-center font-semibold text-link">{marker}</Text>
      <View className="flex-1 gap-2">{children}</View>
    </View>
  );
}

function renderCell(node: ASTNode, children: ReactNode[]): ReactNode {
  return (
    <TableCell key={node.key} node={node}>
      {children}
    </TableCell>
  );
}

const RULES: RenderRules = {
  ...createMarkRules("bg-link/12 text-[14px] text-link"),
  body: (node, children) => (
    <View key={node.key} className="gap-3.5">
      {children}
    </View>
  ),
  paragraph: (node, children) => <View key={node.key}>{children}</View>,
  hardbreak: () => null,
  textgroup: (node, children, [parent]) => (
    <Text key={node.key} className={getTextClasses(parent)}>
      {children}
    </Text>
  ),
  blockquote: (node, children) => (
    <View key={node.key} className="flex-row overflow-hidden rounded-control bg-surface">
      <View className="w-1 bg-primary" />
      <View className="flex-1 gap-2 px-3.5 py-3">{children}</View>
    </View>
  ),
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: renderListItem,
  fence: (node) => <CodeBlock key={node.key} {...readFence(node)} />,
  table: (node, children) => (
    <Table key={node.key} node={node}>
      {children}
    </Table>
  ),
  thead: renderChildren,
  tbody: renderChildren,
  tr: (node, children) => (
    <TableRow key={node.key} node={node}>
      {children}
    </TableRow>
  ),
  th: renderCell,
  td: renderCell,
};

const RENDERER = createRenderer(RULES);
const RUNNABLE_RENDERER = createRenderer({
  ...RULES,
  fence: (node, _children, ancestors) => (
    <RunnableBlock
      key={node.key}
      fence={readFence(node)}
      precedingFences={listPrecedingFences(ancestors.at(-1) ?? node, node)}
    />
  ),
});

interface MarkdownProps {
  children: string;
  /** Offers "Try it" under each runnable block. */
  isRunnable?: boolean;
}

/** Paragraphs, lists, quotes, tables and highlighted code. */
export function Markdown({ children, isRunnable = false }: MarkdownProps) {
  return (
    <MarkdownDisplay markdownit={blockParser} renderer={isRunnable ? RUNNABLE_RENDERER : RENDERER}>
      {children}
    </MarkdownDisplay>
  );
}
