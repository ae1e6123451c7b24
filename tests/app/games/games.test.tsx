import { screen } from "@testing-library/react-native";

import { CANNED_POOL } from "@/dev/canned-server/routes/games";
import { putRecord } from "@/dev/canned-server/state";
import { createGame } from "@/lib/games/game";
import { launchApp, pressLabels } from "@/tests/support/drive-app";
import { createTestServices } from "@/tests/support/test-services";

const TODAY = "2027-01-11";
const { questions } = createGame(CANNED_POOL.terms, "quiz", TODAY);

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T12:00:00Z`) }));

test("a result from another device is shared without its words", async () => {
  const services = createTestServices({ signedInAs: "free" });
  putRecord(services.server.getLoginUser("free"), "gameResult", `${TODAY}.quiz`, {
    date: TODAY,
    gameType: "quiz",
    words: [
      { termId: "defect", isScored: true },
      { termId: "oracle", isScored: false },
    ],
  });
  await launchApp(services);

  await pressLabels("Games", "Quiz, Scored 1 of 2", "Share");

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    "Glowbug Quiz, January 11\n🟩🟨\n1 of 2 correct",
  );
});

test("a half-played game resumes offline on the next day", async () => {
  const services = await launchApp();
  await pressLabels("Games", "Quiz, Play", questions[0]!.term.term, "Check", "Next");
  screen.unmount();
  jest.setSystemTime(new Date("2027-01-12T12:00:00Z"));
  services.setOnline(false);

  await launchApp(services);
  await pressLabels("Games", "Quiz, Resume · 1 of 5", "Finish it");

  expect(
    screen.getByText(`Which of these describes “${questions[1]!.term.term}”?`),
  ).toBeOnTheScreen();
});

test("Home opens the featured game", async () => {
  await launchApp();

  await pressLabels("Word search: Play");

  expect(screen.getByText("0 of 7")).toBeOnTheScreen();
});
