import { useTranslation } from "react-i18next";

import { QueryGate } from "@/components/errors/query-gate";
import { ChallengeList } from "@/components/sandbox/challenge-list";
import { HistoryList } from "@/components/sandbox/history-list";
import { ReferenceBrowser, type ReferenceEntry } from "@/components/sandbox/reference-browser";
import { SnippetList } from "@/components/sandbox/snippet-list";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { Challenges } from "@/hooks/use-challenges";
import { useSqlExamples, useSqlSchema } from "@/hooks/use-sql-console";
import type { ApiSchemas } from "@/lib/api/api-client";
import type { HistoryEntry } from "@/lib/sandbox/history";
import { joinDetails } from "@/lib/text/join-details";

export type ConsoleSheetName = "examples" | "reference" | "challenges" | "history";

interface ScriptSourceProps {
  onLoadScript: (script: string) => void;
}

function ExampleList({ onLoadScript }: ScriptSourceProps) {
  return (
    <QueryGate query={useSqlExamples()}>
      {({ examples }) => (
        <SnippetList
          snippets={examples.map(({ title, request }) => ({
            title,
            summary: request,
            onSelect: () => onLoadScript(request.trim()),
          }))}
        />
      )}
    </QueryGate>
  );
}

function TableBrowser({ onLoadScript }: ScriptSourceProps) {
  const { t } = useTranslation("sandbox");

  function describeTable(table: ApiSchemas["SqlTable"]): ReferenceEntry {
    return {
      group: "",
      name: table.name,
      description: table.description,
      fields: table.columns.map((column) => ({
        name: column.name,
        type: joinDetails(
          column.type,
          column.isPrimaryKey && t("sql.primaryKey"),
          column.references && t("sql.references", { target: column.references }),
          column.isNullable && t("sql.nullable"),
        ),
        isRequired: false,
        description: column.description ?? "",
      })),
      action: {
        label: t("sql.queryTable"),
        onPress: () => onLoadScript(`SELECT *\nFROM ${table.name}\nLIMIT 20;`),
      },
    };
  }

  return (
    <QueryGate query={useSqlSchema()}>
      {({ tables }) => <ReferenceBrowser entries={tables.map(describeTable)} />}
    </QueryGate>
  );
}

interface ConsoleSheetProps extends ScriptSourceProps {
  name: ConsoleSheetName;
  history: HistoryEntry<string>[];
  challenges: Challenges;
  onSelectChallenge: (challengeId: string) => void;
  onClose: () => void;
}

export function ConsoleSheet(props: ConsoleSheetProps) {
  const { name, history, challenges, onLoadScript, onSelectChallenge, onClose } = props;
  const { t } = useTranslation("sandbox");
  return (
    <Sheet title={t(name === "reference" ? "sql.tables" : `sheets.${name}`)} onClose={onClose}>
      {name === "examples" && <ExampleList onLoadScript={onLoadScript} />}
      {name === "reference" && <TableBrowser onLoadScript={onLoadScript} />}
      {name === "challenges" && (
        <>
          <Text variant="detail">{t("sql.challengeRule")}</Text>
          <ChallengeList challenges={challenges} onSelect={onSelectChallenge} />
        </>
      )}
      {name === "history" && (
        <HistoryList
          history={history}
          summarizeValue={(script) => script}
          onSelect={onLoadScript}
        />
      )}
    </Sheet>
  );
}
