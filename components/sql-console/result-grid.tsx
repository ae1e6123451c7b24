import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { ApiSchemas } from "@/lib/api/api-client";
import { mergeClasses } from "@/lib/theme/merge-classes";

const ROWS_PER_PAGE = 25;
const MAX_COLUMN_LENGTH = 36;
// The advance of JetBrains Mono at 13 points, rounded up.
const CHARACTER_WIDTH = 8;
const CELL_PADDING = 10;

type StatementResult = ApiSchemas["SqlStatementResult"];
type Cell = StatementResult["rows"][number][number];

function formatCell(cell: Cell | undefined): string {
  return String(cell ?? "NULL");
}

export function ResultGrid({ result: { columns, rows } }: { result: StatementResult }) {
  const { t } = useTranslation("sandbox");
  const fontScale = Math.min(useWindowDimensions().fontScale, 2);
  const [visibleRowCount, setVisibleRowCount] = useState(ROWS_PER_PAGE);
  const visibleRows = rows.slice(0, visibleRowCount);
  const cellStyles = columns.map((name, index) => {
    const lengths = visibleRows.map((row) => formatCell(row[index]).length);
    const length = Math.min(Math.max(name.length, ...lengths), MAX_COLUMN_LENGTH);
    return {
      width: length * CHARACTER_WIDTH * fontScale + 2 * CELL_PADDING,
      flexGrow: 1,
      paddingHorizontal: CELL_PADDING,
    };
  });

  return (
    <>
      <View className="overflow-hidden rounded-control border border-border">
        <ScrollView horizontal persistentScrollbar contentContainerClassName="grow">
          <View role="table" className="grow">
            <View role="row" className="flex-row bg-primary/12 px-1 py-2.5">
              {columns.map((name, index) => (
                <Text
                  key={index}
                  role="columnheader"
                  variant="code"
                  className="text-link"
                  style={cellStyles[index]}
                >
                  {name}
                </Text>
              ))}
            </View>
            {visibleRows.map((row, rowIndex) => (
              <View
                key={rowIndex}
                role="row"
                className={mergeClasses("flex-row px-1 py-2", rowIndex % 2 === 1 && "bg-surface")}
              >
                {row.map((cell, index) => (
                  <Text
                    key={index}
                    selectable
                    role="cell"
                    variant="code"
                    className={cell === null ? "text-muted" : undefined}
                    style={cellStyles[index]}
                  >
                    {formatCell(cell)}
                  </Text>
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      </View>
      {rows.length > visibleRowCount && (
        <Button
          variant="secondary"
          size="compact"
          label={t("sql.moreRows", { count: rows.length - visibleRowCount })}
          onPress={() => setVisibleRowCount(visibleRowCount * 2)}
        />
      )}
    </>
  );
}
