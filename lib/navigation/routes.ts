import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { CardReference } from "@/lib/cards/due-cards";
import type { CheatSheet, Drill } from "@/lib/content/types";
import type { GameType } from "@/lib/games/schedule";
import type { LockedItem } from "@/lib/plans/plan";
import type { BugReportValues } from "@/lib/practice/form-schemas";
import type { TestCase } from "@/lib/practice/types";
import type { AnsweredItem } from "@/lib/review/answered-item";
import type { ItemReference } from "@/lib/review/session-items";
import type { Protocol } from "@/lib/sandbox/request";
import type { LessonRequest } from "@/lib/sandbox/runnable-blocks";

export type TabRoutes = {
  Home: undefined;
  Review: undefined;
  Practice: undefined;
  Games: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  SignIn: { email: string } | undefined;
  CreateAccount: { email: string } | undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string; codeId: string };
  Settings: { isPasswordChanged: boolean } | undefined;
  EditName: undefined;
  ChangePassword: undefined;
  VerifyEmail: { codeId: string };
  DeleteAccount: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Course: { courseId: string };
  Certificate: { courseId: string; courseTitle: string };
  Lesson: { lessonId: string; stepId?: string; practiceTaskIds?: string[] };
  LessonSummary: { lessonId: string };
  Reminder: undefined;
  Decks: undefined;
  CardSession: { cards: CardReference[] };
  Questions: undefined;
  Mistakes: undefined;
  QuestionSession: { items: ItemReference[] };
  Glossary: undefined;
  Exams: undefined;
  Exam: { examId: string };
  AnswerReview: { items: AnsweredItem[] };
  Drills: undefined;
  Drill: { drill: Drill; contentVersion: string };
  CheatSheets: undefined;
  CheatSheet: { sheet: CheatSheet };
  Game: { gameType: GameType };
  Notes: undefined;
  Search: undefined;
  Scenario: { scenarioId: string };
  Shop: { scenarioId: string; testCaseId?: string };
  BugReportForm: {
    scenarioId: string;
    /** The report to edit. */
    reportId?: string;
    /** What `initialValues` come from, such as a test case. Each source has a draft of its own. */
    sourceId?: string;
    initialValues?: Partial<BugReportValues>;
  };
  BugReport: { reportId: string };
  Retest: { reportId: string };
  TestCase: { testCaseId: string };
  TestCaseForm: { scenarioId: string; requirementId?: string; testCase?: TestCase };
  Portfolio: undefined;
  Interview: undefined;
  InterviewRound: { roundId: string };
  ResumeReview: undefined;
  ResumeForm: undefined;
  Sandbox: {
    protocol?: Protocol;
    scenarioId?: string;
    testCaseId?: string;
    lessonRequest?: LessonRequest;
  };
  SqlConsole: { scenarioId?: string; testCaseId?: string; lessonScript?: string };
  Paywall: { lessonId?: string; stepId?: string; feature?: LockedItem } | undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackRoutes {}
  }
}
