import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { IconButton } from "@/components/ui/icon-button";

interface DeleteButtonProps {
  subject: "draft" | "report" | "review" | "round" | "testCase";
  onDelete: () => void;
}

export function DeleteButton({ subject, onDelete }: DeleteButtonProps) {
  const { t } = useTranslation("practice");
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        color="muted"
        label={t(`delete.${subject}.action`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t(`delete.${subject}.title`)}
        message={t("delete.message")}
        confirmation={{
          variant: "destructive",
          label: t(`delete.${subject}.confirm`),
          onPress: () => {
            setIsConfirming(false);
            onDelete();
          },
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
