import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorView } from "@/components/errors/error-view";
import { InlineMarkdown } from "@/components/markdown/inline-markdown";
import { LessonLink } from "@/components/review/lesson-link";
import { NoMatches } from "@/components/search/no-matches";
import { Card } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenList } from "@/components/ui/screen-list";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { SearchField } from "@/components/ui/search-field";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useGlossary } from "@/hooks/use-glossary";
import { useLessonSummary } from "@/hooks/use-lesson-summary";
import type { GlossaryTerm } from "@/lib/content/types";
import { filterTerms } from "@/lib/review/filter-terms";

function TermCard({ term }: { term: GlossaryTerm }) {
  const lesson = useLessonSummary(term.lesson);
  return (
    <Card className="mb-2.5 pb-1">
      <Text variant="subheading" className="mb-1">
        {term.term}
      </Text>
      <InlineMarkdown variant="detail">{term.definition}</InlineMarkdown>
      {lesson ? <LessonLink lesson={lesson} label={lesson.topic} /> : <View className="h-3" />}
    </Card>
  );
}

function TermList({ terms }: { terms: GlossaryTerm[] }) {
  const { t } = useTranslation("review");
  const [query, setQuery] = useState("");
  const matchingTerms = useMemo(() => filterTerms(terms, query), [terms, query]);
  return (
    <>
      <View className="w-full max-w-readable self-center px-4 pb-2">
        <SearchField
          label={t("glossary.filter", { count: terms.length })}
          value={query}
          onChange={setQuery}
        />
      </View>
      <ScreenList
        // A new query starts at the top of the list.
        key={query}
        data={matchingTerms}
        keyExtractor={(term) => term.id}
        renderItem={({ item }) => <TermCard term={item} />}
        ListEmptyComponent={
          <NoMatches title={t("glossary.emptyTitle")} message={t("glossary.emptyMessage")} />
        }
      />
    </>
  );
}

export function GlossaryScreen() {
  const { t } = useTranslation("review");
  const result = useGlossary();
  return (
    <Screen>
      <ScreenHeader title={t("glossary.title")} />
      {result.status === "ready" ? (
        <TermList terms={result.terms} />
      ) : (
        <ScreenScroll>
          {result.status === "unavailable" ? (
            <ErrorView title={t("loadFailed")} error={result.error} onRetry={result.retry} />
          ) : (
            <Skeleton heights={[44, 120, 120, 120]} />
          )}
        </ScreenScroll>
      )}
    </Screen>
  );
}
