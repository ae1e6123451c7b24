import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AccountForm } from "@/components/accounts/account-form";
import { CURRENT_PASSWORD_INPUT_PROPS } from "@/components/accounts/input-props";
import { DeletionConsequences } from "@/components/settings/deletion-consequences";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { FormField } from "@/components/ui/form-field";
import { useAccount } from "@/hooks/use-account";
import { useDeleteAccount } from "@/hooks/use-account-settings";
import { deleteAccountSchema } from "@/lib/accounts/form-schemas";

export function DeleteAccountScreen() {
  const { t } = useTranslation(["settings", "accounts"]);
  const { email, hasPassword } = useAccount();
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(deleteAccountSchema),
    defaultValues: { password: "" },
  });

  function requestConfirmation(): void {
    if (hasPassword) void handleSubmit(() => setIsConfirming(true))();
    else setIsConfirming(true);
  }

  function confirmDeletion(): void {
    setIsConfirming(false);
    deleteAccount.mutate({ password: hasPassword ? getValues("password") : null });
  }

  return (
    <AccountForm
      isMascotGlowing={false}
      title={t("deletion.title")}
      subtitle={t("deletion.subtitle")}
      error={deleteAccount.error}
      submission={{
        variant: "destructive",
        label: t("deletion.submit"),
        isLoading: deleteAccount.isPending,
        onPress: requestConfirmation,
      }}
    >
      <DeletionConsequences />
      {hasPassword && (
        <FormField
          {...CURRENT_PASSWORD_INPUT_PROPS}
          control={control}
          name="password"
          label={t("accounts:fields.currentPassword")}
          returnKeyType="done"
          onSubmitEditing={requestConfirmation}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("deletion.confirmTitle")}
        message={t("deletion.confirmMessage", { email })}
        confirmation={{
          variant: "destructive",
          label: t("deletion.confirm"),
          onPress: confirmDeletion,
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </AccountForm>
  );
}
