import { CertificateForm } from "@/components/certificates/certificate-form";
import { IssuedCertificate } from "@/components/certificates/issued-certificate";
import { useCertificates, useIssueCertificate } from "@/hooks/use-certificates";
import type { ScreenProps } from "@/lib/navigation/routes";

export function CertificateScreen({ route }: ScreenProps<"Certificate">) {
  const { courseId, courseTitle } = route.params;
  const issuance = useIssueCertificate(courseId);
  const certificate = useCertificates()[courseId] ?? issuance.data;

  if (certificate) return <IssuedCertificate certificate={certificate} />;
  return <CertificateForm courseTitle={courseTitle} issuance={issuance} />;
}
