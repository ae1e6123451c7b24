import { InterviewRoundScreen } from "@/app/career/interview-round-screen";
import { InterviewScreen } from "@/app/career/interview-screen";
import { ResumeFormScreen } from "@/app/career/resume-form-screen";
import { ResumeReviewScreen } from "@/app/career/resume-review-screen";
import { SLIDE_UP_OPTIONS, Stack } from "@/app/navigation/stack";

export const CAREER_SCREENS = (
  <>
    <Stack.Screen name="Interview" component={InterviewScreen} />
    <Stack.Screen
      name="InterviewRound"
      component={InterviewRoundScreen}
      options={SLIDE_UP_OPTIONS}
    />
    <Stack.Screen name="ResumeReview" component={ResumeReviewScreen} />
    <Stack.Screen name="ResumeForm" component={ResumeFormScreen} options={SLIDE_UP_OPTIONS} />
  </>
);
