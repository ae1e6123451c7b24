import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { ActionBar } from "@/components/ui/action-bar";
import { Button, type ButtonProps } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";

/** The width that two labelled buttons need at the default text size. */
const MIN_LABELLED_WIDTH = 290;

interface QuestionNavigationProps {
  index: number;
  questionCount: number;
  /** Replaces Next on the last question. */
  finalAction: ButtonProps;
  /** A button, shown before Next. */
  children?: ReactNode;
  onNavigate: (index: number) => void;
  onOpenGrid: () => void;
}

export function QuestionNavigation({
  index,
  questionCount,
  finalAction,
  children,
  onNavigate,
  onOpenGrid,
}: QuestionNavigationProps) {
  const { t } = useTranslation("review");
  const { width, fontScale } = useWindowDimensions();
  const isCompact = children !== undefined || width < MIN_LABELLED_WIDTH * fontScale;
  const previousAction = {
    label: t("previous"),
    disabled: index === 0,
    onPress: () => onNavigate(index - 1),
  };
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
        {isCompact ? (
          <IconButton isOutlined icon="arrow-back" color="link" {...previousAction} />
        ) : (
          <Button variant="secondary" className="flex-1 px-2" {...previousAction} />
        )}
        {children}
        <Button
          className="flex-1 px-2"
          {...(index < questionCount - 1 ? nextAction : finalAction)}
        />
      </View>
    </ActionBar>
  );
}
