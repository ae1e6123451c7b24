import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { InlineMarkdown } from "@/components/markdown/inline-markdown";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { Scenario } from "@/lib/content/types";
import type { TestCaseValues } from "@/lib/practice/form-schemas";
import { mergeClasses } from "@/lib/theme/merge-classes";

interface RequirementFieldProps {
  control: Control<TestCaseValues>;
  requirements: Scenario["requirements"];
}

export function RequirementField({ control, requirements }: RequirementFieldProps) {
  const { t } = useTranslation("practice");
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: "requirementId" });
  const selected = requirements.find(({ id }) => id === value);
  return (
    <View className="gap-2">
      <Text aria-hidden variant="label">
        {t("fields.requirement")}
      </Text>
      <View
        role="radiogroup"
        aria-label={t("fields.requirement")}
        className="flex-row flex-wrap gap-2"
      >
        {requirements.map(({ id, title }) => (
          <Pressable
            key={id}
            role="radio"
            aria-checked={id === value}
            hitSlop={4}
            onPress={() => onChange(id)}
            className={mergeClasses(
              "min-h-9 justify-center rounded-full border border-border bg-surface px-3 active:opacity-70",
              id === value && "border-primary bg-primary",
            )}
          >
            <Text
              variant="caption"
              className={mergeClasses("font-semibold", id === value && "text-white")}
            >
              {title}
            </Text>
          </Pressable>
        ))}
      </View>
      {selected && (
        <Card className="rounded-control p-3">
          <InlineMarkdown variant="detail">{selected.text}</InlineMarkdown>
        </Card>
      )}
      {error && (
        <Text variant="caption" className="text-error">
          {error.message}
        </Text>
      )}
    </View>
  );
}
