import { useTranslation } from "react-i18next";
import { Modal, ScrollView, View } from "react-native";

import { Button, type ButtonProps } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { ThemeScope } from "@/components/ui/theme-scope";

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmation: ButtonProps;
  onCancel: () => void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmation,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      visible={isOpen}
      onRequestClose={onCancel}
    >
      <ThemeScope>
        <ScrollView
          className="bg-black/60"
          contentContainerClassName="grow items-center justify-center p-6"
        >
          <View className="w-full max-w-[360px] gap-2.5 rounded-hero border border-border bg-surface p-5">
            <Text variant="heading">{title}</Text>
            <Text variant="detail" className="mb-2 text-muted">
              {message}
            </Text>
            <Button {...confirmation} />
            <Button variant="secondary" label={t("cancel")} onPress={onCancel} />
          </View>
        </ScrollView>
      </ThemeScope>
    </Modal>
  );
}
