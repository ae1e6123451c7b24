import { defineRoute } from "@/dev/canned-server/route";
import { createSession, createUser, updateAccount } from "@/dev/canned-server/state";
import { ApiError } from "@/lib/api/api-error";

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export const ACCOUNT_ROUTES = [
  defineRoute("post", "/v1/accounts", ({ state, body }) => {
    const email = normalizeEmail(body.email);
    if (state.usersByEmail.has(email)) {
      throw new ApiError("email_taken", "An account with this email already exists.", 409);
    }
    return createSession(state, createUser(state, { ...body, email }));
  }),

  defineRoute("post", "/v1/sessions", ({ state, body }) => {
    const user = state.usersByEmail.get(normalizeEmail(body.email));
    if (user?.password !== body.password) {
      throw new ApiError("invalid_credentials", "The email or password is incorrect.", 401);
    }
    updateAccount(user, { timezone: body.timezone });
    return createSession(state, user);
  }),

  defineRoute("get", "/v1/identity-providers", ({ state }) => state.identityProviders),

  defineRoute("post", "/v1/identity-sessions", ({ state, body: { provider, timezone } }) => {
    const details = { email: `${provider}@glowbug.example`, displayName: "Noor Haddad", timezone };
    const user =
      state.usersByEmail.get(details.email) ?? createUser(state, { ...details, password: "" });
    updateAccount(user, { isEmailVerified: true, hasPassword: false });
    return createSession(state, user);
  }),

  defineRoute("delete", "/v1/sessions/current", ({ state, token, authenticate }) => {
    authenticate();
    state.usersByToken.delete(token);
  }),

  defineRoute("put", "/v1/accounts/current/timezone", ({ body, authenticate }) =>
    updateAccount(authenticate(), body),
  ),
];
