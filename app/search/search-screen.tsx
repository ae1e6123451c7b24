import { Fragment, memo, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CatalogGate } from "@/components/course/catalog-gate";
import { ErrorView } from "@/components/errors/error-view";
import { NoMatches } from "@/components/search/no-matches";
import { SearchResultRow } from "@/components/search/search-result-row";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { SearchField } from "@/components/ui/search-field";
import { SectionHeader } from "@/components/ui/section-header";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { usePlan } from "@/hooks/use-plan";
import { useSearchIndex } from "@/hooks/use-search-index";
import type { Catalog } from "@/lib/content/types";
import { groupResultsByCourse } from "@/lib/search/group-results";
import type { SearchResult } from "@/lib/search/search-index";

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

function ResultList({ results, catalog }: { results: SearchResult[]; catalog: Catalog }) {
  const { t } = useTranslation("search");
  const plan = usePlan();
  useAnnouncement(t("resultCount", { count: results.length }));
  if (results.length === 0) {
    return <NoMatches title={t("empty.title")} message={t("empty.message")} />;
  }
  return groupResultsByCourse(results, catalog, plan).map(({ course, matches }) => (
    <Fragment key={course.id}>
      <SectionHeader title={course.title} detail={t("resultCount", { count: matches.length })} />
      <RowGroup>
        {matches.map(({ result, lesson }) => (
          <SearchResultRow key={result.stepId ?? lesson.id} result={result} lesson={lesson} />
        ))}
      </RowGroup>
    </Fragment>
  ));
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
  if (query.trim() === "") return <SearchSuggestions onSelect={onChangeQuery} />;
  if (error) return <ErrorView title={t("failed")} error={error} onRetry={() => void refetch()} />;
  if (!index) return <Skeleton heights={[96, 96, 96]} />;
  return <ResultList results={index.search(query)} catalog={catalog} />;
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
      <ScreenScroll automaticallyAdjustKeyboardInsets keyboardDismissMode="on-drag">
        <CatalogGate>
          {(catalog) => (
            <SearchBody catalog={catalog} query={deferredQuery} onChangeQuery={setQuery} />
          )}
        </CatalogGate>
      </ScreenScroll>
    </Screen>
  );
}
