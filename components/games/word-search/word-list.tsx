import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getWordColor } from "@/components/games/word-search/word-colors";
import { Text } from "@/components/ui/text";
import { getWord } from "@/lib/games/terms";
import { isWordFound, type WordSearch } from "@/lib/games/word-search/moves";
import { joinDetails } from "@/lib/text/join-details";
import { mergeClasses } from "@/lib/theme/merge-classes";

export function WordList({ game }: { game: WordSearch }) {
  const { t } = useTranslation("games");
  return (
    <View className="flex-row flex-wrap justify-center gap-1">
      {game.words.map((word, index) => {
        const isFound = isWordFound(game, word);
        const isRevealed = !isFound && word.term.id in game.revealedCounts;
        return (
          <View
            key={word.term.id}
            accessible
            aria-label={joinDetails(word.term.term, isFound && t("wordSearch.found"))}
            className={mergeClasses(
              "rounded-full border border-border px-2 py-[3px]",
              isFound && "border-transparent",
              isRevealed && "border-warning",
            )}
            style={isFound && { backgroundColor: getWordColor(index) }}
          >
            <Text
              variant="caption"
              className={mergeClasses("font-bold text-foreground", isFound && "line-through")}
            >
              {getWord(word.term)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
