import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import Animated from "react-native-reanimated";

import { AnswerSlots, TileRack } from "@/components/games/anagrams/anagram-tiles";
import type { GameProps } from "@/components/games/game-props";
import { OutcomeBar } from "@/components/games/outcome-bar";
import { RoundPrompt } from "@/components/games/round-prompt";
import { ToolBar } from "@/components/games/tool-bar";
import { ActionBar } from "@/components/ui/action-bar";
import { Badge } from "@/components/ui/badge";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";
import { useServices } from "@/hooks/use-services";
import { useShake } from "@/hooks/use-shake";
import {
  type AnagramRound,
  type Anagrams,
  clearSlots,
  isRoundSolved,
  isRoundWrong,
  replaceRound,
  revealLetter,
  shuffleTiles,
  toggleTile,
} from "@/lib/games/anagrams";
import { getWord } from "@/lib/games/terms";
import { playHaptic } from "@/lib/haptics";
import { mergeClasses } from "@/lib/theme/merge-classes";

export function AnagramsBoard({ game, onChange, onShowResult }: GameProps<Anagrams>) {
  const { t } = useTranslation("games");
  const { generateUuid } = useServices();
  const { shakeStyle, startShake } = useShake();
  const { rounds, roundIndex } = game;
  const round = rounds[roundIndex]!;
  const isLast = roundIndex === rounds.length - 1;

  function changeRound(nextRound: AnagramRound): void {
    const isWrong = isRoundWrong(nextRound) && !isRoundWrong(round);
    playHaptic(isWrong ? "error" : "select");
    if (isWrong) {
      startShake();
      AccessibilityInfo.announceForAccessibility(t("anagrams.wrong"));
    }
    onChange(replaceRound(game, nextRound));
  }

  function revealNextLetter(): void {
    const nextRound = revealLetter(round);
    const letter = getWord(round.term).charAt(nextRound.revealedCount - 1);
    AccessibilityInfo.announceForAccessibility(t("revealedLetter", { letter }));
    changeRound(nextRound);
  }

  return (
    <>
      <ScreenScroll className="gap-3">
        <RoundPrompt
          overline={t("anagrams.round", {
            number: roundIndex + 1,
            letterCount: round.tiles.length,
          })}
          text={round.term.clue}
        />
        {roundIndex > 0 && (
          <View className="flex-row flex-wrap justify-center gap-1.5">
            {rounds.slice(0, roundIndex).map(({ term }) => (
              <Badge key={term.id} tone="success" label={getWord(term)} />
            ))}
          </View>
        )}
        <View className="grow justify-center gap-3">
          <Animated.View style={shakeStyle}>
            <AnswerSlots
              round={round}
              onPressTile={(tile) => changeRound(toggleTile(round, tile))}
            />
          </Animated.View>
          {!isRoundSolved(round) && (
            <Text
              variant="caption"
              className={mergeClasses("text-center", isRoundWrong(round) && "text-error")}
            >
              {t(isRoundWrong(round) ? "anagrams.wrong" : "anagrams.instructions")}
            </Text>
          )}
        </View>
      </ScreenScroll>
      {isRoundSolved(round) ? (
        <OutcomeBar
          title={getWord(round.term)}
          message={round.term.definition}
          isLast={isLast}
          onContinue={
            isLast ? onShowResult : () => onChange({ ...game, roundIndex: roundIndex + 1 })
          }
        />
      ) : (
        <ActionBar className="pt-0">
          <TileRack
            key={roundIndex}
            round={round}
            onPressTile={(tile) => changeRound(toggleTile(round, tile))}
          />
          <ToolBar
            tools={[
              {
                label: t("anagrams.shuffle"),
                icon: "shuffle",
                onPress: () => changeRound(shuffleTiles(round, generateUuid())),
              },
              {
                label: t("anagrams.clear"),
                icon: "backspace-outline",
                onPress: () => changeRound(clearSlots(round)),
              },
              {
                label: t("reveal"),
                accessibilityLabel: t("revealLabel"),
                icon: "bulb-outline",
                onPress: revealNextLetter,
              },
            ]}
          />
        </ActionBar>
      )}
    </>
  );
}
