import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AccountForm } from "@/components/accounts/account-form";
import { FormField } from "@/components/ui/form-field";
import { useAccount } from "@/hooks/use-account";
import type { useIssueCertificate } from "@/hooks/use-certificates";
import { certificateNameSchema } from "@/lib/accounts/form-schemas";

interface CertificateFormProps {
  courseTitle: string;
  issuance: ReturnType<typeof useIssueCertificate>;
}

export function CertificateForm({ courseTitle, issuance }: CertificateFormProps) {
  const { t } = useTranslation("certificates");
  const { displayName } = useAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(certificateNameSchema),
    defaultValues: { nameOnCert: displayName },
  });
  const submitForm = () => void handleSubmit(({ nameOnCert }) => issuance.mutate(nameOnCert))();
  return (
    <AccountForm
      title={t("form.title")}
      subtitle={t("form.message", { courseTitle })}
      error={issuance.error}
      submission={{ label: t("form.submit"), isLoading: issuance.isPending, onPress: submitForm }}
    >
      <FormField
        control={control}
        name="nameOnCert"
        label={t("form.name")}
        hint={t("form.nameHint")}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
    </AccountForm>
  );
}
