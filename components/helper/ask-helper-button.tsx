import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";

interface AskHelperButtonProps {
  /** Shows a one-word label, for a row of three buttons. */
  isAbbreviated?: boolean;
  onPress: () => void;
}

export function AskHelperButton({ isAbbreviated = false, onPress }: AskHelperButtonProps) {
  const { t } = useTranslation("helper");
  return (
    <Button
      variant="secondary"
      icon="sparkles"
      className={isAbbreviated ? "px-3" : "flex-1 px-2"}
      label={t(isAbbreviated ? "askShort" : "ask")}
      accessibilityLabel={t("ask")}
      onPress={onPress}
    />
  );
}
