import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

const FIELD_NAMES = ["preconditions", "steps", "expected", "actual", "environment"] as const;

type Fields = { title: string } & Partial<Record<(typeof FIELD_NAMES)[number], string>>;

/** A report or a test case, as plain text. */
export function FieldList({ fields }: { fields: Fields }) {
  const { t } = useTranslation("practice");
  return (
    <Card className="gap-3">
      <Text selectable variant="subheading">
        {fields.title}
      </Text>
      {FIELD_NAMES.filter((name) => fields[name]).map((name) => (
        <View key={name} className="gap-0.5">
          <Text variant="overline">{t(`fields.${name}`)}</Text>
          <Text selectable variant="detail">
            {fields[name]}
          </Text>
        </View>
      ))}
    </Card>
  );
}
