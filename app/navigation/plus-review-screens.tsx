import { CheatSheetScreen } from "@/app/cheat-sheets/cheat-sheet-screen";
import { CheatSheetsScreen } from "@/app/cheat-sheets/cheat-sheets-screen";
import { DrillScreen } from "@/app/drills/drill-screen";
import { DrillsScreen } from "@/app/drills/drills-screen";
import { ExamScreen } from "@/app/exams/exam-screen";
import { ExamsScreen } from "@/app/exams/exams-screen";
import { SLIDE_UP_OPTIONS, Stack } from "@/app/navigation/stack";
import { AnswerReviewScreen } from "@/app/review/answer-review-screen";

export const PLUS_REVIEW_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Exams" component={ExamsScreen} />
    <Stack.Screen
      name="Exam"
      component={ExamScreen}
      options={SLIDE_UP_OPTIONS}
      // An earlier exam opens on top of the result that lists it.
      getId={({ params }) => params.examId}
    />
    <Stack.Screen name="AnswerReview" component={AnswerReviewScreen} />
    <Stack.Screen name="Drills" component={DrillsScreen} />
    <Stack.Screen name="Drill" component={DrillScreen} options={SLIDE_UP_OPTIONS} />
    <Stack.Screen name="CheatSheets" component={CheatSheetsScreen} />
    <Stack.Screen name="CheatSheet" component={CheatSheetScreen} />
  </Stack.Group>
);
