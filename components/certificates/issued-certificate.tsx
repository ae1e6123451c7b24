import { useTranslation } from "react-i18next";

import { CertificateCard } from "@/components/certificates/certificate-card";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { useShareCertificate, type Certificate } from "@/hooks/use-certificates";
import { useOpenUrl } from "@/hooks/use-open-url";
import { useServices } from "@/hooks/use-services";
import { describeError } from "@/lib/api/describe-error";

export function IssuedCertificate({ certificate }: { certificate: Certificate }) {
  const { t } = useTranslation("certificates");
  const { apiUrl, sharing, reportError } = useServices();
  const openUrl = useOpenUrl();
  const share = useShareCertificate(certificate);
  const pageUrl = `${apiUrl}/certificates/${certificate.code}`;
  const isValid = certificate.status === "valid";
  return (
    <Screen>
      <ScreenHeader
        title={t("title")}
        trailing={
          isValid && (
            <IconButton
              icon="link"
              label={t("shareText")}
              onPress={() => void sharing.shareText(pageUrl).catch(reportError)}
            />
          )
        }
      />
      <ScreenScroll>
        {!isValid && <Notice tone="error" title={t("revoked")} message={t("revokedMessage")} />}
        <CertificateCard certificate={certificate} pageUrl={pageUrl} />
      </ScreenScroll>
      <ActionBar>
        {share.error && <Notice tone="error" message={describeError(share.error)} />}
        {isValid && (
          <Button
            icon="share-outline"
            label={t("share")}
            isLoading={share.isPending}
            onPress={() => share.mutate()}
          />
        )}
        <Button variant="secondary" label={t("open")} onPress={() => openUrl(pageUrl)} />
      </ActionBar>
    </Screen>
  );
}
