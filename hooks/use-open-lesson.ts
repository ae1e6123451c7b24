import { useNavigation } from "@react-navigation/native";

import { usePlan } from "@/hooks/use-plan";
import type { LessonSummary } from "@/lib/content/types";
import { isPlanSufficient } from "@/lib/plans/plan";

/** Returns a function that opens a lesson, or the paywall if the lesson is locked. */
export function useOpenLesson(): (lesson: LessonSummary) => void {
  const navigation = useNavigation();
  const plan = usePlan();
  return ({ id, requiredPlan }) => {
    if (isPlanSufficient(plan, requiredPlan)) navigation.navigate("Lesson", { lessonId: id });
    else navigation.navigate("Paywall", { lessonId: id });
  };
}
