import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { describeError } from "@/lib/api/describe-error";

interface ResendCodeButtonProps {
  request: { isPending: boolean; isSuccess: boolean; error: Error | null };
  onPress: () => void;
}

export function ResendCodeButton({ request, onPress }: ResendCodeButtonProps) {
  const { t } = useTranslation("accounts");
  return (
    <>
      {request.isSuccess && <Notice tone="success" message={t("code.resent")} />}
      {request.error && <Notice tone="error" message={describeError(request.error)} />}
      <Button
        variant="plain"
        size="compact"
        label={t("code.resend")}
        isLoading={request.isPending}
        onPress={onPress}
      />
    </>
  );
}
