import { GradientCard } from "@/components/ui/gradient-card";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";

/** The clue or question of one round. */
export function RoundPrompt({ overline, text }: { overline: string; text: string }) {
  useAnnouncement(`${overline}. ${text}`);
  return (
    <GradientCard className="gap-1.5">
      <Text variant="overline" className="text-accent">
        {overline}
      </Text>
      <Text variant="heading" className="text-white">
        {text}
      </Text>
    </GradientCard>
  );
}
