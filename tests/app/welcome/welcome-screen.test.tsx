import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { renderApp } from "@/tests/support/render-app";
import { createTestServices } from "@/tests/support/test-services";

test("a new install explains the app in three panels", async () => {
  renderApp(createTestServices());

  const headings = await screen.findAllByRole("heading");

  expect(headings.map((heading) => heading.props.children)).toEqual([
    "Learn testing by finding real bugs",
    "Every answer checked at once",
    "The skills a first job asks for",
  ]);
});

test("a swipe selects the next page indicator", async () => {
  renderApp(createTestServices());

  fireEvent.scroll(await screen.findByText("Glowbug"), {
    nativeEvent: { contentOffset: { x: Dimensions.get("window").width } },
  });

  expect(screen.getByRole("tab", { name: "Page 2 of 3" })).toBeSelected();
});
