import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";

import { LetterTile, type TileAppearance } from "@/components/games/letter-tile";
import { DURATION_MS } from "@/constants/durations";
import { type AnagramRound, isRoundSolved, isRoundWrong, spellTiles } from "@/lib/games/anagrams";
import { joinDetails } from "@/lib/text/join-details";

const SLOT_GAP = 3;
const MAX_SLOT_SIZE = 62;
const TILE_GAP = 8;
const MAX_TILE_SIZE = 62;
const MAX_TILES_PER_ROW = 5;
const HORIZONTAL_MARGIN = 16;

interface TilesProps {
  round: AnagramRound;
  onPressTile: (tile: number) => void;
}

/** The largest size at which `count` tiles fit in one row. */
function useTileSize(count: number, gap: number, maxSize: number): number {
  const { width } = useWindowDimensions();
  return Math.min(Math.floor((width - 2 * HORIZONTAL_MARGIN + gap) / count) - gap, maxSize);
}

function getSlotAppearance(round: AnagramRound, index: number): TileAppearance {
  if (isRoundSolved(round)) return "solved";
  if (index < round.revealedCount) return "revealed";
  if (isRoundWrong(round)) return "wrong";
  return round.slots[index] === null ? "plain" : "highlighted";
}

export function AnswerSlots({ round, onPressTile }: TilesProps) {
  const { t } = useTranslation("games");
  const size = useTileSize(round.slots.length, SLOT_GAP, MAX_SLOT_SIZE);
  return (
    <View className="flex-row justify-center" style={{ gap: SLOT_GAP }}>
      {round.slots.map((tile, index) => {
        const letter = spellTiles(round.term, [tile]);
        return (
          <LetterTile
            key={index}
            letter={letter}
            label={joinDetails(
              t("anagrams.slot", { position: index + 1 }),
              letter || t("tile.empty"),
            )}
            accessibilityHint={t("anagrams.removeHint")}
            size={size}
            hitSlop={{ top: 12, bottom: 12 }}
            appearance={getSlotAppearance(round, index)}
            disabled={tile === null || index < round.revealedCount || isRoundSolved(round)}
            onPress={() => onPressTile(tile!)}
          />
        );
      })}
    </View>
  );
}

/** A used tile keeps its position, and takes its letter back like the smaller slot does. */
export function TileRack({ round, onPressTile }: TilesProps) {
  const { t } = useTranslation("games");
  const size = useTileSize(MAX_TILES_PER_ROW, TILE_GAP, MAX_TILE_SIZE);
  const rowCount = Math.ceil(round.tiles.length / MAX_TILES_PER_ROW);
  const columnCount = Math.ceil(round.tiles.length / rowCount);
  return (
    <View
      className="flex-row flex-wrap justify-center self-center"
      style={{ gap: TILE_GAP, width: columnCount * (size + TILE_GAP) - TILE_GAP }}
    >
      {round.tiles.map((tile) => {
        const letter = spellTiles(round.term, [tile]);
        const isUsed = round.slots.includes(tile);
        return (
          <Animated.View key={tile} layout={LinearTransition.duration(DURATION_MS.normal)}>
            <LetterTile
              letter={letter}
              label={t(isUsed ? "anagrams.usedTile" : "anagrams.tile", { letter })}
              size={size}
              appearance={isUsed ? "vacant" : "filled"}
              disabled={round.slots.slice(0, round.revealedCount).includes(tile)}
              onPress={() => onPressTile(tile)}
            />
          </Animated.View>
        );
      })}
    </View>
  );
}
