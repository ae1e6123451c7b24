import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { ImageViewer } from "@/components/lesson/image-viewer";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useImageUri } from "@/hooks/use-image-uri";
import type { StepImage } from "@/lib/lesson/steps";

export function LessonImage({ image }: { image: StepImage }) {
  const { t } = useTranslation(["lesson", "common"]);
  const uri = useImageUri(image.path);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Notice icon="image-outline" title={t("image.unavailable")} message={image.alt}>
        <Button
          variant="secondary"
          size="compact"
          label={t("common:retry")}
          onPress={() => setHasFailed(false)}
        />
      </Notice>
    );
  }
  return (
    <View>
      <Pressable
        role="button"
        aria-label={t("image.enlarge", { alt: image.alt })}
        onPress={() => setIsViewerOpen(true)}
        className="overflow-hidden rounded-control border border-border bg-surface active:opacity-75"
      >
        <Image
          source={uri}
          style={{ width: "100%", aspectRatio: image.width / image.height }}
          onError={() => setHasFailed(true)}
        />
        <View className="flex-row items-center justify-end gap-1.5 border-t border-border px-3 py-2">
          <Icon name="expand" size={14} color="muted" />
          <Text variant="caption">{t("image.enlargeCaption")}</Text>
        </View>
      </Pressable>
      {isViewerOpen && (
        <ImageViewer image={image} uri={uri} onClose={() => setIsViewerOpen(false)} />
      )}
    </View>
  );
}
