import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionBar } from "@/components/ui/action-bar";
import { Button, type ButtonProps } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";

interface QuestionNavigationProps {
  index: number;
  questionCount: number;
  /** Replaces Next on the last question. */
  finalAction: ButtonProps;
  onNavigate: (index: number) => void;
  onOpenGrid: () => void;
}

export function QuestionNavigation({
  index,
  questionCount,
  finalAction,
  onNavigate,
  onOpenGrid,
}: QuestionNavigationProps) {
  const { t } = useTranslation("exams");
  const nextAction = { label: t("next"), onPress: () => onNavigate(index + 1) };
  return (
    <ActionBar>
      <View className="flex-row items-center gap-2.5">
        <IconButton
          isOutlined
          icon="apps"
          color="link"
          label={t("grid.title")}
          onPress={onOpenGrid}
        />
        <Button
          variant="secondary"
          className="flex-1 px-2"
          label={t("previous")}
          disabled={index === 0}
          onPress={() => onNavigate(index - 1)}
        />
        <Button
          className="flex-1 px-2"
          {...(index < questionCount - 1 ? nextAction : finalAction)}
        />
      </View>
    </ActionBar>
  );
}
