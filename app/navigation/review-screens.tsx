import { SLIDE_UP_OPTIONS, Stack } from "@/app/navigation/stack";
import { NotesScreen } from "@/app/notes/notes-screen";
import { CardSessionScreen } from "@/app/review/card-session-screen";
import { DecksScreen } from "@/app/review/decks-screen";
import { GlossaryScreen } from "@/app/review/glossary-screen";
import { MistakesScreen } from "@/app/review/mistakes-screen";
import { QuestionsScreen } from "@/app/review/questions-screen";
import { QuestionSessionScreen } from "@/app/review/question-session-screen";
import { SearchScreen } from "@/app/search/search-screen";

export const REVIEW_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Decks" component={DecksScreen} />
    <Stack.Screen name="CardSession" component={CardSessionScreen} options={SLIDE_UP_OPTIONS} />
    <Stack.Screen name="Questions" component={QuestionsScreen} />
    <Stack.Screen name="Mistakes" component={MistakesScreen} />
    <Stack.Screen
      name="QuestionSession"
      component={QuestionSessionScreen}
      options={SLIDE_UP_OPTIONS}
    />
    <Stack.Screen name="Glossary" component={GlossaryScreen} />
    <Stack.Screen name="Notes" component={NotesScreen} />
    <Stack.Screen name="Search" component={SearchScreen} />
  </Stack.Group>
);
