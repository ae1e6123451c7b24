import type { BottomSheetModal } from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HelperChat, type HelperChatProps } from "@/components/helper/helper-chat";
import { SheetModal } from "@/components/ui/sheet";
import { useIsShort } from "@/hooks/use-is-short";
import type { Tier } from "@/lib/billing/billing";

type HelperSheetProps = Pick<HelperChatProps, "topic" | "draftStore" | "onClose">;

export function HelperSheet({ onClose, ...chatProps }: HelperSheetProps) {
  const { t } = useTranslation("helper");
  const navigation = useNavigation();
  const isShort = useIsShort();
  const modalRef = useRef<BottomSheetModal>(null);

  function openPaywall(requiredPlan: Tier): void {
    modalRef.current?.dismiss();
    navigation.navigate("Paywall", { feature: { title: t("limit.feature"), requiredPlan } });
  }

  return (
    <SheetModal
      modalRef={modalRef}
      // A tall window keeps the task's prompt in view.
      height={isShort ? "100%" : "78%"}
      onClose={onClose}
    >
      <View
        aria-modal
        role="dialog"
        aria-label={t("title")}
        className="w-full max-w-readable flex-1 self-center"
      >
        <HelperChat
          {...chatProps}
          onUpgrade={openPaywall}
          onClose={() => modalRef.current?.dismiss()}
        />
      </View>
    </SheetModal>
  );
}
