import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";

/** Says how a certificate is earned. */
export function CertificateNote({ message }: { message: string }) {
  return (
    <Card className="flex-row items-center gap-3 p-3.5">
      <IconTile icon="ribbon" color="amber" size={36} />
      <Text variant="caption" className="flex-1 text-foreground">
        {message}
      </Text>
    </Card>
  );
}
