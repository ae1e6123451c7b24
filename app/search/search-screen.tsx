import { memo, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CatalogGate } from "@/components/course/catalog-gate";
import { ErrorView } from "@/components/errors/error-view";
import { SearchResultList } from "@/components/search/search-result-list";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { SearchField } from "@/components/ui/search-field";
import { SectionHeader } from "@/components/ui/section-header";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useSearchIndex } from "@/hooks/use-search-index";
import type { Catalog } from "@/lib/content/types";

function SearchSuggestions({ onSelect }: { onSelect: (query: string) => void }) {
  const { t } = useTranslation("search");
  return (
    <>
      <SectionHeader title={t("intro.title")} />
      <Text variant="detail" className="text-muted">
        {t("intro.message")}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {t("intro.examples", { returnObjects: true }).map((query) => (
          <Button
            key={query}
            variant="secondary"
            size="compact"
            label={query}
            onPress={() => onSelect(query)}
          />
        ))}
      </View>
    </>
  );
}

interface SearchBodyProps {
  catalog: Catalog;
  query: string;
  onChangeQuery: (query: string) => void;
}

// Memoized, so that a keystroke renders the field at once and the deferred results later.
const SearchBody = memo(function SearchBody({ catalog, query, onChangeQuery }: SearchBodyProps) {
  const { t } = useTranslation("search");
  const { data: index, error, refetch } = useSearchIndex(catalog);
  const isQueryEmpty = query.trim() === "";
  if (!isQueryEmpty && index && !error) {
    // A new query starts at the top of the list.
    return <SearchResultList key={query} results={index.search(query)} catalog={catalog} />;
  }
  return (
    <ScreenScroll automaticallyAdjustKeyboardInsets keyboardDismissMode="on-drag">
      {isQueryEmpty ? (
        <SearchSuggestions onSelect={onChangeQuery} />
      ) : error ? (
        <ErrorView title={t("failed")} error={error} onRetry={() => void refetch()} />
      ) : (
        <Skeleton heights={[96, 96, 96]} />
      )}
    </ScreenScroll>
  );
});

export function SearchScreen() {
  const { t } = useTranslation("search");
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      <View className="w-full max-w-readable self-center px-4 pb-2">
        <SearchField autoFocus label={t("field")} value={query} onChange={setQuery} />
      </View>
      <CatalogGate StatusContainer={ScreenScroll}>
        {(catalog) => (
          <SearchBody catalog={catalog} query={deferredQuery} onChangeQuery={setQuery} />
        )}
      </CatalogGate>
    </Screen>
  );
}
