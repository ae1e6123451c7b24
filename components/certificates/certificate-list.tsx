import { useTranslation } from "react-i18next";

import { CertificateLink } from "@/components/certificates/certificate-link";
import { CertificateNote } from "@/components/certificates/certificate-note";
import { SectionHeader } from "@/components/ui/section-header";
import { useCertificates, useUnclaimedCourses } from "@/hooks/use-certificates";

export function CertificateList() {
  const { t } = useTranslation("certificates");
  const links = [
    ...useUnclaimedCourses().map(({ id, title }) => ({ courseId: id, courseTitle: title })),
    ...Object.entries(useCertificates()).map(([courseId, { courseTitle }]) => ({
      courseId,
      courseTitle,
    })),
  ];
  return (
    <>
      <SectionHeader title={t("listTitle")} />
      {links.length === 0 && <CertificateNote message={t("none")} />}
      {links.map((link) => (
        <CertificateLink key={link.courseId} {...link} />
      ))}
    </>
  );
}
