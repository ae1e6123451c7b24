import type { Scenario } from "@/lib/content/types";
import type { MatchedDefect } from "@/lib/practice/types";

export const SCENARIO: Scenario = {
  kind: "scenario",
  id: "coupons",
  version: "1",
  title: "Coupons on the edge",
  order: 1,
  difficulty: "easy",
  topic: "Boundary values",
  protocol: null,
  mission: {
    time: "00:20",
    sender: { name: "Priya", role: "Support", icon: "headset" },
    message: "Some customers don't get their discount.",
  },
  requirements: [
    { id: "coupons.minimum", title: "Coupon minimum", text: "`NIGHT10` works from **$50.00**." },
  ],
  defectCount: 2,
};

export const SCENARIO_HINTS = ["What is the smallest subtotal that gets the discount?"];

export const SCENARIO_DEFECT: MatchedDefect = {
  severity: "medium",
  severityReason: "It happens at one exact subtotal.",
  modelReport: {
    title: "NIGHT10 is refused at a subtotal of exactly $50.00",
    steps: ["Add 2 Crescent night lights.", "Apply NIGHT10."],
    expected: "The coupon takes $10.00 off.",
    actual: "The shop gives no discount.",
  },
};
