import { randomUUID } from "node:crypto";

import { defineRoute } from "@/dev/canned-server/route";
import {
  type CannedState,
  type CannedUser,
  createSession,
  getTimestamp,
  writeAccountRecord,
} from "@/dev/canned-server/state";
import type { ApiSchemas } from "@/lib/api/api-client";
import { ApiError } from "@/lib/api/api-error";

/** The canned server sends no mail. This is every code that it would send. */
export const CANNED_CODE = "12345678";

function issueCode(user: CannedUser | undefined): ApiSchemas["IssuedCode"] {
  const codeId = randomUUID();
  if (user) user.latestCodeId = codeId;
  return { codeId };
}

function redeemCode(
  state: CannedState,
  { codeId, code }: ApiSchemas["CodeSubmission"],
): CannedUser {
  const user = [...state.usersByEmail.values()].find((user) => user.latestCodeId === codeId);
  if (!user || code !== CANNED_CODE)
    throw new ApiError("invalid_code", "The code is invalid.", 403);
  return user;
}

function confirmPassword(user: CannedUser, password: string | null): void {
  if (user.account.hasPassword && password !== user.password) {
    throw new ApiError("wrong_password", "The current password is incorrect.", 403);
  }
}

export const ACCOUNT_SETTINGS_ROUTES = [
  defineRoute("post", "/v1/password-resets", ({ state, body }) =>
    issueCode(state.usersByEmail.get(body.email.toLowerCase())),
  ),

  defineRoute("post", "/v1/password-resets/completion", ({ state, body }) => {
    const user = redeemCode(state, body);
    user.password = body.newPassword;
    return createSession(state, user);
  }),

  defineRoute("post", "/v1/email-verifications", ({ authenticate }) => issueCode(authenticate())),

  defineRoute("post", "/v1/email-verifications/completion", ({ state, body }) =>
    writeAccountRecord(redeemCode(state, body), { isEmailVerified: true }),
  ),

  defineRoute("put", "/v1/accounts/current/name", ({ body, authenticate }) =>
    writeAccountRecord(authenticate(), body),
  ),

  defineRoute("put", "/v1/accounts/current/password", ({ body, authenticate }) => {
    const user = authenticate();
    confirmPassword(user, body.currentPassword);
    user.password = body.newPassword;
  }),

  defineRoute("get", "/v1/accounts/current/export", ({ state, authenticate }) => {
    const { account, records } = authenticate();
    const tables = { users: [account], sync_records: [...records.values()] };
    return { exportedAt: getTimestamp(state), tables };
  }),

  defineRoute("post", "/v1/accounts/current/deletion", ({ state, body, authenticate }) => {
    const user = authenticate();
    confirmPassword(user, body.password);
    user.isDeleted = true;
    state.usersByEmail.delete(user.account.email);
  }),
];
