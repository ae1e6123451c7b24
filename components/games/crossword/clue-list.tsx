import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { type Crossword, isEntrySolved } from "@/lib/games/crossword/moves";
import { joinDetails } from "@/lib/text/join-details";

interface ClueListProps {
  game: Crossword;
  onSelectEntry: (entryIndex: number) => void;
}

export function ClueList({ game, onSelectEntry }: ClueListProps) {
  const { t } = useTranslation("games");
  return (
    <RowGroup>
      {game.entries.map((entry, index) => {
        const isSolved = isEntrySolved(game, entry);
        return (
          <Row
            key={entry.term.id}
            title={entry.term.clue}
            subtitle={joinDetails(
              t(`crossword.${entry.direction}`, { number: entry.number }),
              entry.cells.map((cell) => game.letters[cell] || "_").join(" "),
            )}
            statusLabel={isSolved ? t("tile.solved") : undefined}
            trailing={isSolved ? <Icon name="checkmark-circle" color="success" /> : undefined}
            isHighlighted={index === game.entryIndex}
            onPress={() => onSelectEntry(index)}
          />
        );
      })}
    </RowGroup>
  );
}
