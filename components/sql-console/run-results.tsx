import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ResultGrid } from "@/components/sql-console/result-grid";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { ApiSchemas } from "@/lib/api/api-client";
import { stripMarkdown } from "@/lib/markdown/parsers";
import { joinDetails } from "@/lib/text/join-details";

const ROW_CHANGING_COMMANDS = ["INSERT", "UPDATE", "DELETE"];

interface StatementResultProps {
  result: ApiSchemas["SqlStatementResult"];
  detail: string;
}

function StatementResult({ result, detail }: StatementResultProps) {
  const { t } = useTranslation("sandbox");
  const { command, columns, rows, rowCount, changedRowCount } = result;
  const isQuery = columns.length > 0;
  const changeLabel = ROW_CHANGING_COMMANDS.includes(command)
    ? t("sql.changedRows", { count: changedRowCount })
    : t("sql.done");
  const label = isQuery ? t("sql.rows", { count: rowCount }) : changeLabel;
  useAnnouncement(label);
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-2">
        <Badge tone={isQuery ? "success" : "info"} label={label} />
        <Text variant="caption" className="flex-1">
          {joinDetails(
            detail,
            rows.length < rowCount && t("sql.truncated", { total: rows.length }),
          )}
        </Text>
      </View>
      {isQuery && <ResultGrid result={result} />}
    </View>
  );
}

interface RunResultsProps {
  run: ApiSchemas["SqlRun"];
  /** Leave it out once the script has changed, because the error's span no longer fits it. */
  onApplySuggestion?: () => void;
}

export function RunResults({ run, onApplySuggestion }: RunResultsProps) {
  const { t } = useTranslation("sandbox");
  const { results, error, durationMs } = run;
  const isSingleStatement = results.length === 1 && !error;
  return (
    <>
      {error && (
        <Notice
          tone="error"
          title={error.line ? t("sql.errorOnLine", { line: error.line }) : t("sql.stopped")}
          message={stripMarkdown(error.message)}
        >
          {error.databaseMessage ? (
            <Text selectable variant="caption">
              {t("sql.databaseMessage", { message: error.databaseMessage })}
            </Text>
          ) : null}
          {error.suggestion && onApplySuggestion ? (
            <Button
              variant="secondary"
              size="compact"
              label={t("sql.applySuggestion", { suggestion: error.suggestion })}
              onPress={onApplySuggestion}
            />
          ) : null}
        </Notice>
      )}
      {results.map((result, index) => (
        <StatementResult
          key={index}
          result={result}
          detail={
            isSingleStatement
              ? t("milliseconds", { milliseconds: durationMs })
              : t("sql.statement", { command: result.command, line: result.line })
          }
        />
      ))}
    </>
  );
}
