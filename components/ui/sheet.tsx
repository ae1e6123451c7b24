import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactNode, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useBackButton } from "@/hooks/use-back-button";
import { useTheme } from "@/hooks/use-theme";

const VERTICAL_PAN_THRESHOLDS: [number, number] = [-8, 8];
const MAX_WIDTH = 672;

interface SheetProps {
  title: string;
  /** Called once the sheet has slid away. The parent then stops rendering it. */
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      opacity={0.6}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

interface SheetModalProps extends Omit<SheetProps, "title"> {
  modalRef: RefObject<BottomSheetModal | null>;
  /** A fixed height, which only the handle drags. Without it, the sheet fits its content. */
  height?: `${number}%`;
}

/** A bottom sheet that opens when mounted. Its children render in a portal outside the navigator. */
export function SheetModal({ modalRef, height, onClose, children }: SheetModalProps) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  useEffect(() => {
    // The sheet avoids only a keyboard that one of its own inputs opened.
    Keyboard.dismiss();
    modalRef.current?.present();
  }, [modalRef]);
  useBackButton(true, () => modalRef.current?.dismiss());

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      snapPoints={height && [height]}
      enableDynamicSizing={!height}
      enableContentPanningGesture={!height}
      // Without it, the pan gesture cancels horizontal scroll views in the sheet on Android.
      activeOffsetY={VERTICAL_PAN_THRESHOLDS}
      topInset={top + 16}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      style={{ marginHorizontal: Math.max((width - MAX_WIDTH) / 2, 0) }}
      backgroundStyle={{
        backgroundColor: colors.background,
        borderRadius: 0,
        borderTopLeftRadius: 24,
        borderTopRightRadius: 24,
        borderWidth: 1,
        borderColor: colors.border,
      }}
      handleIndicatorStyle={{ backgroundColor: colors.border, width: 40 }}
      onDismiss={onClose}
    >
      {children}
    </BottomSheetModal>
  );
}

/** A `SheetModal` with a title, a close button and scrolling content. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  return (
    <SheetModal modalRef={modalRef} onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          aria-modal
          role="dialog"
          aria-label={title}
          className="w-full max-w-readable gap-2 self-center px-4"
          style={{ paddingBottom: bottom + 24 }}
        >
          <View className="-mr-2 flex-row items-center gap-2">
            <Text variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton
              icon="close"
              color="muted"
              label={t("close")}
              onPress={() => modalRef.current?.dismiss()}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}
