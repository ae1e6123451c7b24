import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { GradientCard } from "@/components/ui/gradient-card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useCertificates } from "@/hooks/use-certificates";
import { joinDetails } from "@/lib/text/join-details";

/** Opens a passed course's certificate, or the form that issues it. */
export function CertificateLink({
  courseId,
  courseTitle,
}: {
  courseId: string;
  courseTitle: string;
}) {
  const { t } = useTranslation(["certificates", "course"]);
  const navigation = useNavigation();
  const certificate = useCertificates()[courseId];
  const detail = certificate
    ? joinDetails(
        certificate.status === "valid"
          ? t("course:percent", { value: certificate.scorePct })
          : t("revoked"),
        certificate.code,
      )
    : t("ready");
  return (
    <Pressable
      role="button"
      aria-label={`${t("title")}, ${courseTitle}, ${detail}`}
      className="active:opacity-75"
      onPress={() => navigation.navigate("Certificate", { courseId, courseTitle })}
    >
      <GradientCard className="flex-row items-center gap-3 rounded-card p-4">
        <View>
          <Icon name="ribbon" size={32} color="accent" />
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="label" className="text-white">
            {courseTitle}
          </Text>
          <Text
            variant="caption"
            className={certificate ? "font-mono text-hero-muted" : "text-accent"}
          >
            {detail}
          </Text>
        </View>
        <View>
          <Icon name="chevron-forward" color="white" />
        </View>
      </GradientCard>
    </Pressable>
  );
}
