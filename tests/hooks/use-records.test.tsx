import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";

import { putRecord } from "@/dev/canned-server/state";
import { DataProvider, useOptionalAccountScope } from "@/hooks/data-provider";
import { useRecords } from "@/hooks/use-records";
import { advanceTime } from "@/tests/support/render-data-hook";
import { createTestServices } from "@/tests/support/test-services";

const DATE = "2026-03-10";
const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const onRender = jest.fn<void, [dates: string[]]>();

function ActivityScreen() {
  onRender(Object.keys(useRecords("activityDay")));
  return null;
}

function CoveredStack() {
  if (!useOptionalAccountScope()) return null;
  const routes = [{ name: "Activity" }, { name: "Cover" }];
  return (
    <NavigationContainer ref={navigationRef} initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Activity" component={ActivityScreen} />
        <Stack.Screen name="Cover">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  const services = createTestServices({ signedInAs: "free" });
  render(
    <DataProvider services={services}>
      <CoveredStack />
    </DataProvider>,
  );
  await advanceTime();
  putRecord(services.server.getLoginUser("free"), "activityDay", DATE, { date: DATE });
  await advanceTime();
});

test("a covered screen does not render a changed record", () => {
  expect(onRender).toHaveBeenLastCalledWith([]);
});

test("a screen renders the changed record when it is uncovered", () => {
  act(() => navigationRef.goBack());

  expect(onRender).toHaveBeenLastCalledWith([DATE]);
});
