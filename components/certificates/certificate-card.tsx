import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QrCode } from "@/components/certificates/qr-code";
import { GradientCard } from "@/components/ui/gradient-card";
import { Mascot } from "@/components/ui/mascot";
import { Text } from "@/components/ui/text";
import type { Certificate } from "@/hooks/use-certificates";

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="items-center">
      <Text variant="caption" className="text-hero-muted">
        {label}
      </Text>
      <Text variant="label" className="text-white">
        {value}
      </Text>
    </View>
  );
}

export function CertificateCard({
  certificate,
  pageUrl,
}: {
  certificate: Certificate;
  pageUrl: string;
}) {
  const { t } = useTranslation(["certificates", "course"]);
  return (
    <GradientCard className="p-2.5">
      <View className="items-center gap-1 rounded-2xl border border-accent/50 px-4 pb-5 pt-4">
        <Mascot size={76} />
        <Text variant="overline" className="mb-3 text-center text-accent">
          {t("card.overline")}
        </Text>
        <Text variant="caption" className="text-hero-muted">
          {t("card.awardedTo")}
        </Text>
        <Text variant="title" className="text-center leading-[38px] text-white">
          {certificate.nameOnCert}
        </Text>
        <Text variant="caption" className="text-hero-muted">
          {t("card.forPassing")}
        </Text>
        <Text variant="heading" className="text-center text-white">
          {certificate.courseTitle}
        </Text>
        <View className="my-4 flex-row flex-wrap justify-center gap-x-6 gap-y-2">
          <Figure
            label={t("card.score")}
            value={t("course:percent", { value: certificate.scorePct })}
          />
          <Figure label={t("card.lessons")} value={String(certificate.topics.length)} />
          <Figure
            label={t("card.issued")}
            value={dayjs(certificate.issuedOn).format("MMM D, YYYY")}
          />
        </View>
        <QrCode text={pageUrl} label={t("card.qrCode")} />
        <Text selectable variant="code" className="mt-1.5 text-[15px] tracking-[1.5px] text-white">
          {certificate.code}
        </Text>
      </View>
    </GradientCard>
  );
}
