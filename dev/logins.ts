import type { Plan } from "@/lib/plans/plan";

/** The same logins that `server/dev/logins.py` seeds. */
export const LOGIN_PASSWORD = "glowbug-dev";

export const LOGINS: Record<Plan, { email: string; displayName: string }> = {
  free: { email: "free@glowbug.example", displayName: "Frida Novak" },
  plus: { email: "plus@glowbug.example", displayName: "Pablo Reyes" },
  pro: { email: "pro@glowbug.example", displayName: "Priya Nair" },
};
