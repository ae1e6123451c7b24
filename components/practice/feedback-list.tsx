import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { compareSeverity } from "@/lib/practice/reports";
import type { BugReport } from "@/lib/practice/types";

const GOOD_NOTES = ["good", "exact"];

interface FeedbackItem {
  field: "title" | "steps" | "expected" | "actual" | "severity";
  note: string;
  message: string;
}

function useFeedbackItems({ severity, review: { feedback, defect } }: BugReport): FeedbackItem[] {
  const { t } = useTranslation("practice");
  const { title, steps, expected, actual } = feedback;
  const items: FeedbackItem[] = [
    { field: "title", note: title, message: t(`feedback.title.${title}`) },
    { field: "steps", note: steps, message: t(`feedback.steps.${steps}`) },
    { field: "expected", note: expected, message: t(`feedback.expected.${expected}`) },
    { field: "actual", note: actual, message: t(`feedback.actual.${actual}`) },
  ];
  if (!defect) return items;
  const note = compareSeverity(severity, defect.severity);
  const message = t(`feedback.severity.${note}`, {
    chosen: t(`severity.${severity}.name`),
    model: t(`severity.${defect.severity}.name`),
    reason: defect.severityReason,
  });
  return [...items, { field: "severity", note, message }];
}

export function FeedbackList({ report }: { report: BugReport }) {
  const { t } = useTranslation("practice");
  const items = useFeedbackItems(report);
  const goodCount = items.filter(({ note }) => GOOD_NOTES.includes(note)).length;
  return (
    <>
      <View className="-mb-1 flex-row items-center justify-between gap-3">
        <Text variant="subheading" className="shrink">
          {t("feedback.heading")}
        </Text>
        <Badge
          tone={goodCount === items.length ? "success" : "warning"}
          label={t("feedback.score", { goodCount, fieldCount: items.length })}
        />
      </View>
      <RowGroup>
        {items.map(({ field, note, message }) => {
          const isGood = GOOD_NOTES.includes(note);
          const label = t(`fields.${field}`);
          return (
            <View
              key={field}
              accessible
              aria-label={t(isGood ? "feedback.good" : "feedback.improve", { label, message })}
              className="flex-row items-center gap-3 px-3.5 py-3"
            >
              <Icon
                name={isGood ? "checkmark-circle" : "alert-circle"}
                color={isGood ? "success" : "warning"}
                size={22}
              />
              <View className="flex-1 gap-0.5">
                <Text variant="label">{label}</Text>
                <Text variant="caption">{message}</Text>
              </View>
            </View>
          );
        })}
      </RowGroup>
    </>
  );
}
