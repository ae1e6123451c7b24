import { randomUUID } from "node:crypto";

import { createCannedDocuments } from "@/dev/canned-server/content";
import { LOGIN_PASSWORD, LOGINS } from "@/dev/logins";
import type { ApiSchemas } from "@/lib/api/api-client";
import type { ContentDocument } from "@/lib/content/types";
import type { Plan } from "@/lib/plans/plan";
import type { Account } from "@/lib/session/credentials";

type SyncRecord = ApiSchemas["SyncRecord"];
type SyncRecordData<Type> = Extract<SyncRecord, { type: Type }>["data"];

export interface CannedUser {
  account: Account;
  password: string;
  isDeleted: boolean;
  helperMessages: {
    taskId: string;
    request: ApiSchemas["HelperMessageRequest"];
    isReported: boolean;
  }[];
  latestCodeId?: string;
  modelConsent: ApiSchemas["LanguageModelStatus"]["consent"];
  version: number;
  /** By `<type>/<key>`. */
  records: Map<string, SyncRecord>;
  appliedChangeIds: Set<string>;
  attempts: ApiSchemas["AttemptChange"][];
  problemReports: ApiSchemas["ProblemReport"][];
  bugReports: Map<string, ApiSchemas["BugReport"]>;
  testCases: Map<string, ApiSchemas["TestCase"]>;
  revealedHintCount: number;
  interviewRounds: Map<string, ApiSchemas["InterviewRound"]>;
  resumeReview: ApiSchemas["ResumeReview"] | null;
  versionListeners: Set<() => void>;
}

export interface CannedState {
  getTime(): number;
  hasChatModel: boolean;
  pullPageSize: number;
  identityProviders: ApiSchemas["IdentityProvider"][];
  /** The result of every transcription. */
  transcription: Omit<ApiSchemas["Transcription"], "id">;
  usersByEmail: Map<string, CannedUser>;
  usersByToken: Map<string, CannedUser>;
  receiptOwners: Map<string, CannedUser>;
  documents: ContentDocument[];
}

export function getTimestamp(state: CannedState): string {
  return new Date(state.getTime()).toISOString();
}

export function getRecordData<Type extends SyncRecord["type"]>(
  user: CannedUser,
  type: Type,
  key: string,
): SyncRecordData<Type> | undefined {
  return user.records.get(`${type}/${key}`)?.data as SyncRecordData<Type> | undefined;
}

export function putRecord<Type extends SyncRecord["type"]>(
  user: CannedUser,
  type: Type,
  key: string,
  data: SyncRecordData<Type>,
): void {
  user.version += 1;
  user.records.set(`${type}/${key}`, { type, key, data, version: user.version } as SyncRecord);
  user.versionListeners.forEach((listener) => listener());
}

export function updateAccount(user: CannedUser, fields: Partial<Account>): Account {
  user.account = { ...user.account, ...fields };
  putRecord(user, "account", "current", user.account);
  return user.account;
}

export function writeAccountRecord(
  user: CannedUser,
  fields: Partial<Account>,
): ApiSchemas["AccountRecord"] {
  const data = updateAccount(user, fields);
  return { type: "account", key: "current", version: user.version, data };
}

export function createUser(
  state: CannedState,
  { password, ...profile }: ApiSchemas["CreateAccountRequest"],
  plan: Plan = "free",
): CannedUser {
  const grant = {
    plan,
    planExpiresAt: null,
    planRenews: false,
    planSource: plan === "free" ? null : "grant",
  } as const;
  const user: CannedUser = {
    account: {
      id: randomUUID(),
      createdAt: getTimestamp(state),
      isEmailVerified: false,
      hasPassword: true,
      ...profile,
      ...grant,
    },
    password,
    isDeleted: false,
    helperMessages: [],
    modelConsent: "undecided",
    version: 0,
    records: new Map(),
    appliedChangeIds: new Set(),
    attempts: [],
    problemReports: [],
    bugReports: new Map(),
    testCases: new Map(),
    revealedHintCount: 0,
    interviewRounds: new Map(),
    resumeReview: null,
    versionListeners: new Set(),
  };
  putRecord(user, "account", "current", user.account);
  state.usersByEmail.set(profile.email, user);
  return user;
}

export function createSession(state: CannedState, user: CannedUser): ApiSchemas["SessionResponse"] {
  const token = randomUUID();
  state.usersByToken.set(token, user);
  return { token, account: user.account };
}

export function createCannedState(getTime: () => number): CannedState {
  const state: CannedState = {
    getTime,
    hasChatModel: false,
    pullPageSize: 500,
    identityProviders: [],
    transcription: { text: "What is a defect", errorCode: null },
    usersByEmail: new Map(),
    usersByToken: new Map(),
    receiptOwners: new Map(),
    documents: createCannedDocuments(),
  };
  for (const [plan, login] of Object.entries(LOGINS)) {
    createUser(state, { ...login, password: LOGIN_PASSWORD, timezone: "UTC" }, plan as Plan);
  }
  return state;
}
