import { clsx, type ClassValue } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

import { fontFamilies } from "@/theme.config";

const resolveConflicts = extendTailwindMerge({
  override: {
    classGroups: { "font-weight": [], "font-family": [{ font: Object.keys(fontFamilies) }] },
  },
  extend: { theme: { borderRadius: ["control", "card", "hero"], borderWidth: ["selectable"] } },
});

/** Joins Tailwind classes. Of two that set the same property, the later one stays. */
export function mergeClasses(...classes: ClassValue[]): string {
  return resolveConflicts(clsx(classes));
}
