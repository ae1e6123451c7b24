import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useCourseDownloadStatus } from "@/hooks/use-course-download-status";
import type { CourseDownloadStatus } from "@/lib/content/download-status";

const STATUS_ICONS: Record<CourseDownloadStatus["status"], IconName> = {
  downloaded: "arrow-down-circle",
  downloading: "arrow-down-circle-outline",
  incomplete: "cloud-outline",
  storageFull: "warning",
};

export function DownloadIndicator({ courseId }: { courseId: string }) {
  const { t } = useTranslation("course");
  const { status, ...counts } = useCourseDownloadStatus(courseId);
  return (
    <View className="flex-row items-center gap-1">
      <Icon
        name={STATUS_ICONS[status]}
        size={14}
        color={status === "downloaded" ? "success" : "muted"}
      />
      <Text variant="caption" className="shrink text-[12px]">
        {t(`download.${status}`, counts)}
      </Text>
    </View>
  );
}
