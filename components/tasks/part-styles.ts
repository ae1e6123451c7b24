import type { Mark } from "@/lib/tasks/marks";

export type PartState = "idle" | "selected" | Mark["status"];

interface PartStyle {
  frameClass: string;
  markerClass: string;
  explanationClass: string;
}

const IDLE_STYLE: PartStyle = {
  frameClass: "border-border bg-surface",
  markerClass: "border-selectable border-muted/40 bg-background",
  explanationClass: "text-muted",
};

/** The colors of an option, pair, item or input in each state. */
export const PART_STYLES: Record<PartState, PartStyle> = {
  idle: IDLE_STYLE,
  neutral: IDLE_STYLE,
  selected: { ...IDLE_STYLE, frameClass: "border-link bg-primary/10", markerClass: "bg-primary" },
  correct: {
    frameClass: "border-success bg-success/10",
    markerClass: "bg-success",
    explanationClass: "text-success",
  },
  incorrect: {
    frameClass: "border-error bg-error/10",
    markerClass: "bg-error",
    explanationClass: "text-error",
  },
};

export function getPartState(mark: Mark | undefined, isSelected: boolean): PartState {
  return mark?.status ?? (isSelected ? "selected" : "idle");
}
