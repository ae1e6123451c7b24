import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { GameIllustration } from "@/components/games/game-illustration";
import { GAME_STYLES } from "@/components/games/game-styles";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { countWords } from "@/lib/games/game";
import { type GameStatus, getScore } from "@/lib/games/results";
import type { GameType } from "@/lib/games/schedule";
import { mergeClasses } from "@/lib/theme/merge-classes";
import { applyOpacity } from "@/lib/theme/palette";
import { tileColors } from "@/theme.config";

function describeStatus(t: TFunction<"games">, status: GameStatus): string {
  switch (status.kind) {
    case "new":
      return t("play");
    case "started":
      return t("status.started", countWords(status.savedGame.game));
    case "finished":
      return t("status.finished", getScore(status.result));
  }
}

export function GameCard({ type, status }: { type: GameType; status: GameStatus }) {
  const { t } = useTranslation("games");
  const navigation = useNavigation();
  const color = tileColors[GAME_STYLES[type].color];
  const isFinished = status.kind === "finished";
  const statusText = describeStatus(t, status);
  return (
    <Pressable
      role="button"
      aria-label={`${t(`${type}.title`)}, ${statusText}`}
      accessibilityHint={t(`${type}.description`)}
      onPress={() => navigation.navigate("Game", { gameType: type })}
      className="flex-row items-center gap-3 rounded-card border p-4 active:opacity-70"
      style={{ backgroundColor: applyOpacity(color, 0.1), borderColor: applyOpacity(color, 0.25) }}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="heading">{t(`${type}.title`)}</Text>
        <Text variant="caption">{t(`${type}.description`)}</Text>
        <View className="mt-1.5 flex-row items-center gap-1.5">
          <Icon
            name={isFinished ? "checkmark-circle" : "play-circle"}
            color={isFinished ? "success" : "link"}
          />
          <Text
            variant="label"
            className={mergeClasses("shrink", isFinished ? "text-success" : "text-link")}
          >
            {statusText}
          </Text>
        </View>
      </View>
      <GameIllustration type={type} />
    </Pressable>
  );
}
