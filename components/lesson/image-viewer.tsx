import { Image } from "expo-image";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Modal, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from "react-native-zoom-toolkit";

import { IconButton } from "@/components/ui/icon-button";
import { ThemeScope } from "@/components/ui/theme-scope";
import type { StepImage } from "@/lib/lesson/steps";

const MAX_SCALE = 4;
const ZOOM_FACTOR = 1.6;

interface ImageViewerProps {
  image: StepImage;
  uri: string | undefined;
  onClose: () => void;
}

/** A full-screen image that zooms by pinch, by double tap, and by buttons for screen readers. */
export function ImageViewer({ image, uri, onClose }: ImageViewerProps) {
  const { t } = useTranslation(["lesson", "common"]);
  const { width, height } = useWindowDimensions();
  const { top, right } = useSafeAreaInsets();
  const zoomRef = useRef<ResumableZoomRefType>(null);

  function multiplyScale(factor: number): void {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <ThemeScope>
          <View className="flex-1 overflow-hidden bg-background" onAccessibilityEscape={onClose}>
            <ResumableZoom ref={zoomRef} extendGestures maxScale={MAX_SCALE}>
              <Image
                accessible
                accessibilityLabel={image.alt}
                source={uri}
                // A bitmap that is downscaled to the view would blur when zoomed.
                allowDownscaling={false}
                style={fitContainer(image.width / image.height, { width, height })}
              />
            </ResumableZoom>
            <View className="absolute flex-row gap-2" style={{ top: top + 8, right: right + 12 }}>
              <IconButton
                isOutlined
                icon="remove"
                label={t("image.zoomOut")}
                onPress={() => multiplyScale(1 / ZOOM_FACTOR)}
              />
              <IconButton
                isOutlined
                icon="add"
                label={t("image.zoomIn")}
                onPress={() => multiplyScale(ZOOM_FACTOR)}
              />
              <IconButton isOutlined icon="close" label={t("common:close")} onPress={onClose} />
            </View>
          </View>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
