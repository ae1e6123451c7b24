import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/ui/segmented-control";
import { useAppearanceStore, type Appearance } from "@/lib/theme/appearance-store";

const APPEARANCES: Appearance[] = ["system", "light", "dark"];

export function AppearancePicker() {
  const { t } = useTranslation("settings");
  const { appearance, setAppearance } = useAppearanceStore();
  return (
    <SegmentedControl
      label={t("appearance.title")}
      options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
      value={appearance}
      onChange={setAppearance}
    />
  );
}
