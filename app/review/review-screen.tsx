import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { DueCardsPanel } from "@/components/cards/due-cards-panel";
import { CatalogGate } from "@/components/course/catalog-gate";
import { PlusRows } from "@/components/review/plus-rows";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";
import { useMistakes } from "@/hooks/use-mistakes";

function MistakesRow() {
  const { t } = useTranslation("review");
  const navigation = useNavigation();
  const mistakes = useMistakes();
  const dueCount = mistakes.filter((mistake) => mistake.isDue).length;
  const subtitle =
    dueCount === 0 && mistakes.length > 0
      ? t("mistakes.tomorrowCount", { count: mistakes.length })
      : t("mistakes.dueCount", { count: dueCount });
  return (
    <Row
      title={t("mistakes.title")}
      subtitle={subtitle}
      leading={<IconTile icon="refresh" color="rose" />}
      onPress={() => navigation.navigate("Mistakes")}
    />
  );
}

export function ReviewScreen() {
  const { t } = useTranslation(["review", "cards"]);
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenScroll className="gap-3.5 pt-4">
        <Text variant="title">{t("tab")}</Text>
        <CatalogGate>
          {() => (
            <>
              <DueCardsPanel />
              <RowGroup>
                <Row
                  title={t("questions.title")}
                  subtitle={t("questions.subtitle")}
                  leading={<IconTile icon="help-circle" color="indigo" />}
                  onPress={() => navigation.navigate("Questions")}
                />
                <MistakesRow />
              </RowGroup>
              <PlusRows />
              <RowGroup>
                <Row
                  title={t("cards:decks.title")}
                  subtitle={t("cards:decks.subtitle")}
                  leading={<IconTile icon="albums" color="violet" />}
                  onPress={() => navigation.navigate("Decks")}
                />
                <Row
                  title={t("glossary.title")}
                  subtitle={t("glossary.subtitle")}
                  leading={<IconTile icon="book" color="teal" />}
                  onPress={() => navigation.navigate("Glossary")}
                />
              </RowGroup>
            </>
          )}
        </CatalogGate>
      </ScreenScroll>
    </Screen>
  );
}
