import { useNavigation } from "@react-navigation/native";

import { usePlan } from "@/hooks/use-plan";
import type { LessonSummary } from "@/lib/content/types";
import { isPlanSufficient } from "@/lib/plans/plan";

/** Returns a function that opens a lesson, at `stepId` if given, or the paywall if the lesson is locked. */
export function useOpenLesson(): (lesson: LessonSummary, stepId?: string) => void {
  const navigation = useNavigation();
  const plan = usePlan();
  return ({ id, requiredPlan }, stepId) => {
    if (isPlanSufficient(plan, requiredPlan))
      navigation.navigate("Lesson", { lessonId: id, stepId });
    else navigation.navigate("Paywall", { lessonId: id, stepId });
  };
}
