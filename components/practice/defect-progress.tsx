import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/theme/merge-classes";

interface DefectProgressProps {
  foundCount: number;
  defectCount: number;
  isOnGradient?: boolean;
}

export function DefectProgress({ foundCount, defectCount, isOnGradient }: DefectProgressProps) {
  const { t } = useTranslation("practice");
  const label = t("found", { foundCount, defectCount });
  return (
    <View className="flex-row items-center gap-3 self-stretch">
      <ProgressBar
        color={isOnGradient ? "accent" : "success"}
        className="min-w-12 flex-1"
        fraction={foundCount / defectCount}
        label={label}
      />
      <Text
        aria-hidden
        variant="caption"
        className={mergeClasses("shrink font-semibold", isOnGradient && "text-hero-muted")}
      >
        {label}
      </Text>
    </View>
  );
}
