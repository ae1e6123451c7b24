import type { IconName } from "@/components/ui/icon";
import type { ColorName } from "@/lib/theme/palette";

interface ToneStyle {
  backgroundClass: string;
  textClass: string;
  color: ColorName;
  icon: IconName;
}

export type Tone = "info" | "success" | "warning" | "error";

export const TONE_STYLES: Record<Tone, ToneStyle> = {
  info: {
    backgroundClass: "bg-primary/12",
    textClass: "text-link",
    color: "link",
    icon: "information-circle",
  },
  success: {
    backgroundClass: "bg-success/10",
    textClass: "text-success",
    color: "success",
    icon: "checkmark-circle",
  },
  warning: {
    backgroundClass: "bg-warning/10",
    textClass: "text-warning",
    color: "warning",
    icon: "warning",
  },
  error: {
    backgroundClass: "bg-error/10",
    textClass: "text-error",
    color: "error",
    icon: "alert-circle",
  },
};
