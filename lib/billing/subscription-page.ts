import { Platform } from "react-native";

/** Where the learner changes or cancels a subscription. */
export const SUBSCRIPTION_PAGE_URL = Platform.select({
  ios: "https://apps.apple.com/account/subscriptions",
  default: "https://play.google.com/store/account/subscriptions",
});
