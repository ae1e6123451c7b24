import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";

interface EmptyListCardProps {
  icon: IconName;
  title: string;
  message: string;
}

export function EmptyListCard({ icon, title, message }: EmptyListCardProps) {
  return (
    <Card className="items-center gap-1 p-5">
      <IconTile icon={icon} color="indigo" size={56} />
      <Text variant="subheading" className="mt-2 text-center">
        {title}
      </Text>
      <Text variant="detail" className="text-center text-muted">
        {message}
      </Text>
    </Card>
  );
}
