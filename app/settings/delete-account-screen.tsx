import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AccountField } from "@/components/accounts/account-field";
import { AccountForm } from "@/components/accounts/account-form";
import { DeletionConsequences } from "@/components/settings/deletion-consequences";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useAccount } from "@/hooks/use-account";
import { useAccountForm } from "@/hooks/use-account-form";
import { useDeleteAccount } from "@/hooks/use-account-settings";
import { deleteAccountSchema } from "@/lib/accounts/form-schemas";

export function DeleteAccountScreen() {
  const { t } = useTranslation("settings");
  const { email, hasPassword } = useAccount();
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const requestConfirmation = () => setIsConfirming(true);
  const form = useAccountForm({
    schema: deleteAccountSchema,
    defaultValues: { password: "" },
    mutation: deleteAccount,
    onSubmit: requestConfirmation,
  });

  function confirmDeletion(): void {
    setIsConfirming(false);
    deleteAccount.mutate({ password: hasPassword ? form.getValues("password") : null });
  }

  return (
    <AccountForm
      isDestructive
      // An account without a password has no field to validate.
      form={hasPassword ? form : { ...form, submitForm: requestConfirmation }}
      title={t("deletion.title")}
      subtitle={t("deletion.subtitle")}
      submitLabel={t("deletion.submit")}
    >
      <DeletionConsequences />
      {hasPassword && <AccountField form={form} name="password" kind="currentPassword" />}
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
