import { Platform } from "react-native";

import { forecastDays } from "@/lib/streak/forecast-days";
import { buildWidgetDay } from "@/lib/widgets/snapshot";
import { publishToAndroid, registerAndroidWidgets } from "@/widgets/android-widgets";

jest.mock("react-native-android-widget", () => ({
  ...jest.requireActual("react-native-android-widget"),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const { registerWidgetTaskHandler, requestWidgetUpdate } = jest.requireMock(
  "react-native-android-widget",
);

interface ElementProps {
  text?: string;
  accessibilityLabel?: string;
  clickActionData?: { uri: string };
  style?: { backgroundColor?: string };
}

const SMALL_WIDTH = 160;
const MEDIUM_WIDTH = 340;
const LESSON = {
  overline: "Step 4 of 8",
  title: "Boundary values",
  fraction: 0.375,
  url: "glowbug://lessons/basics-1",
};
const CARDS_DUE_TOMORROW = ["first", "second", "third"].map((cardId) => ({
  lessonId: "basics-1",
  cardId,
  dueOn: "2026-03-03",
}));
const SNAPSHOT = {
  lesson: LESSON,
  days: forecastDays(["2026-03-01", "2026-03-02"], CARDS_DUE_TOMORROW, "2026-03-02").map(
    buildWidgetDay,
  ),
};

/** Expands components as the library does, and lists the props of each resulting element. */
function listElementProps(element: React.JSX.Element | false | undefined): ElementProps[] {
  if (!element) return [];
  const children = element.type(element.props) ?? element.props.children;
  return [element.props, ...[children].flat().flatMap(listElementProps)];
}

/** Runs the task that Android starts while the app is closed. */
async function runUpdateTask({ width = SMALL_WIDTH, scheme = "light" } = {}) {
  const [[handleTask]] = registerWidgetTaskHandler.mock.calls;
  const renderWidget = jest.fn();
  await handleTask({ widgetInfo: { width }, widgetAction: "WIDGET_UPDATE", renderWidget });
  return listElementProps(renderWidget.mock.calls[0][0][scheme]);
}

async function getLabels() {
  return (await runUpdateTask()).flatMap((props) => props.accessibilityLabel ?? []);
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(2026, 2, 2, 23, 50) });
  jest.replaceProperty(Platform, "OS", "android");
  registerAndroidWidgets();
  await publishToAndroid(SNAPSHOT);
});

test("publishing redraws both widgets", () => {
  expect(requestWidgetUpdate.mock.calls).toMatchObject([
    [{ widgetName: "SmallWidget" }],
    [{ widgetName: "MediumWidget" }],
  ]);
});

test.each([SMALL_WIDTH, MEDIUM_WIDTH])(
  "shows the lesson, streak and cards at %i dp",
  async (width) => {
    const texts = (await runUpdateTask({ width })).flatMap((props) => props.text ?? []);

    expect(texts).toEqual(["STEP 4 OF 8", "Boundary values", "2", "day streak", "0", "cards due"]);
  },
);

test.each([SMALL_WIDTH, MEDIUM_WIDTH])("links each part at %i dp", async (width) => {
  const urls = (await runUpdateTask({ width })).flatMap(
    (props) => props.clickActionData?.uri ?? [],
  );

  expect(urls).toEqual(["glowbug://lessons/basics-1", "glowbug://streak", "glowbug://cards"]);
});

test("the dark widget has the dark background", async () => {
  const rootProps = (await runUpdateTask({ scheme: "dark" })).find((props) => props.style);

  expect(rootProps?.style?.backgroundColor).toBe("#0F0F14");
});

test("shows tomorrow's 3 cards after midnight with the app closed", async () => {
  jest.setSystemTime(new Date(2026, 2, 3, 0, 10));

  expect(await getLabels()).toContain("3 cards due today");
});

test("the streak ends after a missed day with the app closed", async () => {
  jest.setSystemTime(new Date(2026, 2, 4, 0, 10));

  expect(await getLabels()).toContain("0-day streak");
});

test("keeps the last day's values past the end of the snapshot", async () => {
  jest.setSystemTime(new Date(2027, 0, 1));

  expect(await getLabels()).toContain("3 cards due today");
});

test("shows no account data once the snapshot is cleared", async () => {
  await publishToAndroid(null);

  expect(await getLabels()).toEqual(["Open Glowbug to start your shift"]);
});
