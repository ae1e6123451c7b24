import { createContext, use, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import type { ASTNode } from "react-native-markdown-display";

import { Icon } from "@/components/ui/icon";
import { useFontScale } from "@/hooks/use-font-scale";
import { FAILING_ATTRIBUTE } from "@/lib/markdown/parsers";
import { fitColumns, measureColumns, type ColumnSize } from "@/lib/markdown/table-columns";
import { mergeClasses } from "@/lib/theme/merge-classes";

const CHARACTER_WIDTH = 8.4;
const CELL_PADDING = 12;
/** Each row ends with room for the icon of a failing row. */
const ROW_END_WIDTH = 24;

const ColumnSizesContext = createContext<ColumnSize[]>([]);

interface NodeProps {
  node: ASTNode;
  children: ReactNode;
}

export function isFailingNode(node: ASTNode): boolean {
  return FAILING_ATTRIBUTE in node.attributes;
}

export function Table({ node, children }: NodeProps) {
  const characterWidth = CHARACTER_WIDTH * useFontScale();
  const [width, setWidth] = useState(Infinity);
  const columns = measureColumns(node);
  const textWidth = width - ROW_END_WIDTH - columns.length * CELL_PADDING;
  const fittedColumns = fitColumns(columns, textWidth / characterWidth);
  return (
    <View className="overflow-hidden rounded-control border border-border">
      <ScrollView
        horizontal
        persistentScrollbar
        contentContainerClassName="grow"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View role="table" className="grow">
          <ColumnSizesContext value={fittedColumns}>{children}</ColumnSizesContext>
        </View>
      </ScrollView>
    </View>
  );
}

export function TableRow({ node, children }: NodeProps) {
  const { t } = useTranslation("lesson");
  const isHeader = node.children[0]?.type === "th";
  return (
    <View
      role="row"
      className={mergeClasses(
        "flex-row items-center",
        isHeader ? "bg-surface" : "border-t border-border",
        isFailingNode(node) && "bg-error/10",
      )}
    >
      {children}
      <View className="items-center" style={{ width: ROW_END_WIDTH }}>
        {isFailingNode(node) && (
          <View accessible role="img" aria-label={t("table.failingRow")} className="pr-2">
            <Icon name="alert-circle" size={15} color="error" />
          </View>
        )}
      </View>
    </View>
  );
}

export function TableCell({ node, children }: NodeProps) {
  const fontScale = useFontScale();
  const { minLength = 0, maxLength = 0 } = use(ColumnSizesContext)[node.index] ?? {};
  return (
    <View
      role={node.type === "th" ? "columnheader" : "cell"}
      className="py-2.5"
      style={{
        paddingLeft: CELL_PADDING,
        width: minLength * CHARACTER_WIDTH * fontScale + CELL_PADDING,
        // Spare width goes first to the columns that would wrap.
        flexGrow: maxLength - minLength + 1,
      }}
    >
      {children}
    </View>
  );
}
