import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { StatusView } from "@/components/ui/status-view";
import { countWords, type DatedGame } from "@/lib/games/game";

interface ResumePromptProps {
  savedGame: DatedGame;
  onResume: () => void;
  onStartToday: () => void;
}

/** Offers an unfinished game of an earlier date in place of today's. */
export function ResumePrompt({ savedGame, onResume, onStartToday }: ResumePromptProps) {
  const { t } = useTranslation("games");
  const date = dayjs(savedGame.date).format("MMMM D");
  return (
    <>
      <ScreenScroll>
        <StatusView
          icon="time"
          title={t("earlierGame.title", { date })}
          message={t("earlierGame.message", countWords(savedGame.game))}
        />
      </ScreenScroll>
      <ActionBar>
        <Button variant="secondary" label={t("earlierGame.startToday")} onPress={onStartToday} />
        <Button label={t("earlierGame.resume")} onPress={onResume} />
      </ActionBar>
    </>
  );
}
