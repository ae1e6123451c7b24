import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import type { BugReportValues } from "@/lib/practice/form-schemas";
import { SEVERITIES } from "@/lib/practice/types";

export function SeverityField({ control }: { control: Control<BugReportValues> }) {
  const { t } = useTranslation("practice");
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: "severity" });
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="label">
        {t("fields.severity")}
      </Text>
      <SegmentedControl
        label={t("fields.severity")}
        options={SEVERITIES.map((item) => ({ value: item, label: t(`severity.${item}.name`) }))}
        value={value}
        onChange={onChange}
      />
      <Text variant="caption" className={error && "text-error"}>
        {error?.message ?? t(value ? `severity.${value}.meaning` : "reportForm.severityHint")}
      </Text>
    </View>
  );
}
