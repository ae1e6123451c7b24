import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { AccountField } from "@/components/accounts/account-field";
import { AccountForm } from "@/components/accounts/account-form";
import { useAccount } from "@/hooks/use-account";
import { useAccountForm } from "@/hooks/use-account-form";
import type { useIssueCertificate } from "@/hooks/use-certificates";
import { certificateNameSchema } from "@/lib/accounts/form-schemas";

interface CertificateFormProps {
  courseTitle: string;
  issuance: ReturnType<typeof useIssueCertificate>;
}

export function CertificateForm({ courseTitle, issuance }: CertificateFormProps) {
  const { t } = useTranslation("certificates");
  const { displayName } = useAccount();
  const form = useAccountForm({
    schema: certificateNameSchema,
    defaultValues: { nameOnCert: displayName },
    mutation: issuance,
    onSubmit: ({ nameOnCert }) => issuance.mutate(nameOnCert),
  });

  return (
    <AccountForm
      form={form}
      title={t("form.title")}
      subtitle={t("form.message", { courseTitle })}
      submitLabel={t("form.submit")}
    >
      <AccountField
        form={form}
        name="nameOnCert"
        kind="name"
        label={t("form.name")}
        hint={t("form.nameHint")}
        // A certificate cannot be changed, so the return key only closes the keyboard.
        onSubmitEditing={Keyboard.dismiss}
      />
    </AccountForm>
  );
}
