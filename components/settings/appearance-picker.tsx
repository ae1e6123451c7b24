import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { describeError } from "@/lib/api/describe-error";
import { saveAppearance, useAppearanceStore, type Appearance } from "@/lib/theme/appearance-store";

const APPEARANCES: Appearance[] = ["system", "light", "dark"];

export function AppearancePicker() {
  const { t } = useTranslation("settings");
  const { appearance } = useAppearanceStore();
  const save = useMutation({ mutationFn: saveAppearance });
  return (
    <>
      <SegmentedControl
        label={t("appearance.title")}
        options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
        value={appearance}
        onChange={save.mutate}
      />
      {save.error && <Notice tone="error" message={describeError(save.error)} />}
    </>
  );
}
