import { NavigationContainer } from "@react-navigation/native";
import { fireEventAsync, render, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { SANDBOX_SCREENS } from "@/app/navigation/sandbox-screens";
import { Stack } from "@/app/navigation/stack";
import { Markdown } from "@/components/markdown/markdown";
import { UiProvider } from "@/components/ui/ui-provider";
import { DataProvider, useOptionalAccountScope } from "@/hooks/data-provider";
import type { Plan } from "@/lib/plans/plan";
import { enterText, pressLabels } from "@/tests/support/drive-app";
import { closeApp, flushBackgroundWork } from "@/tests/support/render-lesson";
import { createTestServices, type TestServices } from "@/tests/support/test-services";

jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/mock"));

const REQUEST_BLOCK = "```http run\nGET /v1/products/104\n```";
const QUERY_BLOCK = "```sql run\nSELECT name FROM products;\n```";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function SignedIn({ children }: { children: ReactNode }) {
  return useOptionalAccountScope() ? children : null;
}

async function renderRoute(name: string, services: TestServices, lessonText = "") {
  render(
    <DataProvider services={services}>
      <UiProvider>
        <SignedIn>
          <NavigationContainer initialState={{ routes: [{ name, params: {} }] }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Lesson">
                {() => <Markdown isRunnable>{lessonText}</Markdown>}
              </Stack.Screen>
              {SANDBOX_SCREENS}
            </Stack.Navigator>
          </NavigationContainer>
        </SignedIn>
      </UiProvider>
    </DataProvider>,
  );
  await flushBackgroundWork();
  return services;
}

function signIn(plan: Plan): TestServices {
  return createTestServices({ signedInAs: plan });
}

/** A Plus device on which each request to `path` gets the response of `respond`. */
function interceptPath(path: string, respond: () => Response): TestServices {
  const services = signIn("plus");
  return {
    ...services,
    fetch: async (request, init) =>
      request.url.endsWith(path) ? respond() : services.fetch(request, init),
  };
}

describe("request builder", () => {
  it.each([
    [401, "unauthorized", "401 Unauthorized"],
    [403, "plan_required", "403 Forbidden"],
    [429, "rate_limited", "429 Too Many Requests"],
  ])("shows a sandbox %d as a response", async (status, code, label) => {
    const services = interceptPath("/products/104", () =>
      Response.json({ code, message: "Refused." }, { status }),
    );
    await renderRoute("Sandbox", services);

    await pressLabels("Send");

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it("stays signed in after a sandbox 401", async () => {
    const body = { code: "unauthorized", message: "Refused." };
    const services = interceptPath("/products/104", () => Response.json(body, { status: 401 }));
    await renderRoute("Sandbox", services);

    await pressLabels("Send");

    expect(await services.tokenStore.read()).not.toBeNull();
  });

  it("shows the gRPC bridge's reason for refusing a call", async () => {
    const body = { code: "invalid_grpc_call", message: "A message is a JSON object." };
    await renderRoute(
      "Sandbox",
      interceptPath("/grpc-calls", () => Response.json(body, { status: 422 })),
    );

    await fireEventAsync.press(screen.getByText("gRPC"));
    await flushBackgroundWork();
    await pressLabels("Send");

    expect(screen.getByText("A message is a JSON object.")).toBeOnTheScreen();
  });

  it("says that sending needs a connection", async () => {
    const services = await renderRoute("Sandbox", signIn("plus"));
    services.setOnline(false);

    await pressLabels("Send");

    expect(screen.getByText("Needs connection")).toBeOnTheScreen();
  });

  it("is locked on the free plan", async () => {
    await renderRoute("Sandbox", signIn("free"));

    expect(screen.getByText("Part of Plus")).toBeOnTheScreen();
  });
});

describe("SQL console", () => {
  it("shows a missing value as NULL", async () => {
    await renderRoute("SqlConsole", signIn("free"));

    await pressLabels("Run");

    expect(screen.getByText("NULL")).toBeOnTheScreen();
  });

  it("says that a challenge's answer must come from the tables", async () => {
    await renderRoute("SqlConsole", signIn("free"));

    await pressLabels("Challenges");

    expect(screen.getByText(/get its answer from the tables/)).toBeOnTheScreen();
  });

  it("keeps the script over a restart", async () => {
    const services = await renderRoute("SqlConsole", signIn("free"));
    await enterText("SQL script", "SELECT 7");
    await closeApp();

    await renderRoute("SqlConsole", services);

    expect(screen.getByLabelText("SQL script")).toHaveDisplayValue("SELECT 7");
  });
});

test.each([
  ["Sandbox", "Path"],
  ["SqlConsole", "SQL script"],
])("%s says when its draft cannot be saved", async (routeName, fieldLabel) => {
  const services = await renderRoute(routeName, signIn("plus"));
  services.storage.isFull = true;

  await enterText(fieldLabel, "products");

  expect(screen.getByText(/^This device is out of space/)).toBeOnTheScreen();
});

describe("Try it", () => {
  it("opens a query in the console on the free plan", async () => {
    await renderRoute("Lesson", signIn("free"), QUERY_BLOCK);

    await pressLabels("Try it");

    expect(screen.getByLabelText("SQL script")).toHaveDisplayValue("SELECT name FROM products;");
  });

  it("is absent from a request on the free plan", async () => {
    await renderRoute("Lesson", signIn("free"), REQUEST_BLOCK);

    expect(screen.queryByLabelText("Try it")).toBeNull();
  });

  it("leaves the shop alone when the reset is cancelled", async () => {
    const services = await renderRoute("Lesson", signIn("plus"), REQUEST_BLOCK);

    await pressLabels("Try it", "Cancel");

    expect(services.requests.filter((line) => line.includes("sandbox"))).toEqual([]);
  });

  it("resets the shop and replays the preceding request", async () => {
    const text = `\`\`\`http setup\nGET /v1/products/1\n\`\`\`\n\n${REQUEST_BLOCK}`;
    const services = await renderRoute("Lesson", signIn("plus"), text);

    await fireEventAsync.press(screen.getAllByLabelText("Try it")[1]!);
    await pressLabels("Reset and try it");

    expect(services.requests.filter((line) => line.includes("sandbox")).slice(0, 4)).toEqual([
      "PUT /v1/sandbox/scenario",
      "GET /v1/sandbox",
      "POST /v1/sandbox/reset",
      "GET /sandbox/v1/products/1",
    ]);
  });
});
