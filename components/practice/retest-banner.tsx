import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { BugReport } from "@/lib/practice/types";

/** Leads from a workspace to the retest of `report`. */
export function RetestBanner({ report }: { report: BugReport }) {
  const { t } = useTranslation("practice");
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("Retest", { reportId: report.id })}
      className="min-h-11 flex-row items-center gap-2 bg-primary/12 px-4 active:opacity-60"
    >
      <Icon name="construct" size={16} color="link" />
      <Text variant="caption" numberOfLines={1} className="flex-1 font-semibold text-link">
        {t("retest.banner", { title: report.title })}
      </Text>
      <Icon name="chevron-forward" size={16} color="link" />
    </Pressable>
  );
}
