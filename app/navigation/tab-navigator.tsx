import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GamesScreen } from "@/app/games/games-screen";
import { HomeScreen } from "@/app/home/home-screen";
import { PracticeScreen } from "@/app/practice/practice-screen";
import { ProfileScreen } from "@/app/profile/profile-screen";
import { ReviewScreen } from "@/app/review/review-screen";
import { Icon, type IconName } from "@/components/ui/icon";
import { useTheme } from "@/hooks/use-theme";
import { playHaptic } from "@/lib/haptics";
import type { TabRoutes } from "@/lib/navigation/routes";
import { fontFamilies } from "@/theme.config";

const TAB_ITEM_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabRoutes>();

function createTabOptions(
  title: string,
  icon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : inactiveIcon} size={24} color={focused ? "link" : "muted"} />
    ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation(["home", "review", "practice", "games", "profile"]);
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: () => playHaptic("select") }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.muted,
        // Five enlarged labels do not fit the bar. iOS shows a large label on a long press.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 14 },
        tabBarStyle: { height: TAB_ITEM_HEIGHT + bottom, paddingTop: 2 },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t("home:tab"), "home", "home-outline")}
      />
      <Tab.Screen
        name="Review"
        component={ReviewScreen}
        options={createTabOptions(t("review:tab"), "albums", "albums-outline")}
      />
      <Tab.Screen
        name="Practice"
        component={PracticeScreen}
        options={createTabOptions(t("practice:tab"), "bug", "bug-outline")}
      />
      <Tab.Screen
        name="Games"
        component={GamesScreen}
        options={createTabOptions(t("games:tab"), "extension-puzzle", "extension-puzzle-outline")}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions(t("profile:tab"), "person", "person-outline")}
      />
    </Tab.Navigator>
  );
}
