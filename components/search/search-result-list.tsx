import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NoMatches } from "@/components/search/no-matches";
import { SearchResultRow } from "@/components/search/search-result-row";
import { Card } from "@/components/ui/card";
import { ScreenList } from "@/components/ui/screen-list";
import { SectionHeader } from "@/components/ui/section-header";
import { useAnnouncement } from "@/hooks/use-announcement";
import { usePlan } from "@/hooks/use-plan";
import type { Catalog } from "@/lib/content/types";
import { groupResultsByCourse } from "@/lib/search/group-results";
import type { SearchResult } from "@/lib/search/search-index";

interface SearchResultListProps {
  results: SearchResult[];
  catalog: Catalog;
}

/** Results under their courses. It is virtualized, because each keystroke replaces them all. */
export function SearchResultList({ results, catalog }: SearchResultListProps) {
  const { t } = useTranslation("search");
  const items = groupResultsByCourse(results, catalog, usePlan()).flatMap((group) =>
    group.matches.map((match, index) => ({ ...match, group, isFirstInGroup: index === 0 })),
  );
  useAnnouncement(t("resultCount", { count: results.length }));
  return (
    <ScreenList
      automaticallyAdjustKeyboardInsets
      data={items}
      keyExtractor={({ result, lesson }) => result.stepId ?? lesson.id}
      renderItem={({ item: { result, lesson, group, isFirstInGroup } }) => (
        <View className="gap-4 pb-2.5">
          {isFirstInGroup && (
            <SectionHeader
              title={group.course.title}
              detail={t("resultCount", { count: group.matches.length })}
            />
          )}
          <Card className="p-0">
            <SearchResultRow result={result} lesson={lesson} />
          </Card>
        </View>
      )}
      ListEmptyComponent={<NoMatches title={t("empty.title")} message={t("empty.message")} />}
    />
  );
}
