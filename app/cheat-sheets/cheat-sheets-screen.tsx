import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PlusDocumentGate } from "@/components/review/plus-document-gate";
import { NoMatches } from "@/components/search/no-matches";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { SearchField } from "@/components/ui/search-field";
import { filterSheets } from "@/lib/cheat-sheets/filter-sheets";
import type { CheatSheet } from "@/lib/content/types";

function SheetList({ sheets }: { sheets: CheatSheet[] }) {
  const { t } = useTranslation("cheatSheets");
  const navigation = useNavigation();
  const [query, setQuery] = useState("");
  const matchingSheets = filterSheets(sheets, query);
  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      <ScreenScroll keyboardDismissMode="on-drag">
        <SearchField
          label={t("filter", { count: sheets.length })}
          value={query}
          onChange={setQuery}
        />
        {matchingSheets.length === 0 ? (
          <NoMatches title={t("emptyTitle")} message={t("emptyMessage")} />
        ) : (
          <RowGroup>
            {matchingSheets.map((sheet) => (
              <Row
                key={sheet.id}
                title={sheet.title}
                subtitle={sheet.description}
                leading={<IconTile icon={sheet.icon as IconName} color={sheet.color} />}
                onPress={() => navigation.navigate("CheatSheet", { sheet })}
              />
            ))}
          </RowGroup>
        )}
      </ScreenScroll>
    </Screen>
  );
}

export function CheatSheetsScreen() {
  const { t } = useTranslation("cheatSheets");
  return (
    <PlusDocumentGate title={t("title")} kind="cheatSheetSet">
      {({ sheets }) => <SheetList sheets={sheets} />}
    </PlusDocumentGate>
  );
}
