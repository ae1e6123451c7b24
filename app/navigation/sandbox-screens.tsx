import { Stack } from "@/app/navigation/stack";
import { SandboxScreen } from "@/app/sandbox/sandbox-screen";
import { SqlConsoleScreen } from "@/app/sandbox/sql-console-screen";

export const SANDBOX_SCREENS = (
  <>
    <Stack.Screen name="Sandbox" component={SandboxScreen} />
    <Stack.Screen name="SqlConsole" component={SqlConsoleScreen} />
  </>
);
