import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";

import type { StackRoutes } from "@/lib/navigation/routes";

export const Stack = createNativeStackNavigator<StackRoutes>();

/** For a flow with a close button. A native modal would cover the sheets, which render above the stack. */
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = { animation: "slide_from_bottom" };
