import { randomUUID } from "node:crypto";

import { createStubBilling } from "@/dev/billing/stub-billing";
import { type CannedServer, createCannedServer } from "@/dev/canned-server/canned-server";
import { createSession } from "@/dev/canned-server/state";
import { createMemoryImageCache } from "@/dev/stand-ins/memory-image-cache";
import { createStubRecorder, type StubRecorder } from "@/dev/stand-ins/stub-recorder";
import {
  createStubReminderScheduler,
  type StubReminderScheduler,
} from "@/dev/stand-ins/stub-reminder-scheduler";
import { createStubSpeaker, type StubSpeaker } from "@/dev/stand-ins/stub-speaker";
import {
  createStubWidgetPublisher,
  type StubWidgetPublisher,
} from "@/dev/stand-ins/stub-widget-publisher";
import type { Plan } from "@/lib/plans/plan";
import { NativeTimePicker } from "@/lib/services/native-time-picker";
import type { Services } from "@/lib/services/services";
import {
  createMemoryStorage,
  createMemoryTokenStore,
  type MemoryStorage,
} from "@/tests/support/memory-storage";
import { StubWebView } from "@/tests/support/stub-web-view";

const ABNORMAL_CLOSE_CODE = 1006;

export interface TestServicesOptions extends Partial<
  Omit<Services, "recorder" | "reminderScheduler" | "speaker" | "storage" | "widgetPublisher">
> {
  /** Pass one server to several calls to get several devices. */
  server?: CannedServer;
  /** Starts with a stored session for this plan's development login. */
  signedInAs?: Plan;
  /** The link that launches the app. */
  launchUrl?: string;
}

/** One device, connected to an in-process canned server. */
export interface TestServices extends Services {
  server: CannedServer;
  storage: MemoryStorage;
  recorder: StubRecorder;
  speaker: StubSpeaker;
  widgetPublisher: StubWidgetPublisher;
  reminderScheduler: StubReminderScheduler;
  /** `<METHOD> <path>` of each request that the device attempted. */
  requests: string[];
  reportedErrors: unknown[];
  setOnline(isOnline: boolean): void;
  enterForeground(): void;
  receiveLink(url: string): void;
}

export function createTestServices(options: TestServicesOptions = {}): TestServices {
  const { server = createCannedServer(), signedInAs, launchUrl, ...overrides } = options;
  const session = signedInAs && createSession(server.state, server.getLoginUser(signedInAs));
  const networkListeners = new Set<(isOnline: boolean) => void>();
  const foregroundListeners = new Set<() => void>();
  const linkListeners = new Set<(url: string) => void>();
  const requests: string[] = [];
  const reportedErrors: unknown[] = [];
  let isOnline = true;

  return {
    apiUrl: "http://127.0.0.1",
    async fetch(request) {
      requests.push(`${request.method} ${new URL(request.url).pathname}`);
      if (!isOnline) throw new TypeError("Network request failed");
      return server.fetch(request);
    },
    openSocket: (_url, handlers) =>
      server.openSocket({
        ...handlers,
        onOpen: () => (isOnline ? handlers.onOpen() : handlers.onClose(ABNORMAL_CLOSE_CODE)),
        onMessage: (text) => isOnline && handlers.onMessage(text),
      }),
    storage: createMemoryStorage([["formatVersion", "1"]]),
    tokenStore: createMemoryTokenStore(session ? JSON.stringify(session) : null),
    imageCache: createMemoryImageCache((_bytes, path) => `file://${path}`),
    billing: createStubBilling(),
    recorder: createStubRecorder(async () => new Blob(["audio"])),
    speaker: createStubSpeaker(),
    clock: { getTime: () => Date.now(), getTimeZone: () => "UTC" },
    WebView: StubWebView,
    requestIdentity: async () => ({ identityToken: "token", nonce: "nonce" }),
    sharing: {
      shareJson: jest.fn(async () => {}),
      removeSharedFiles: jest.fn(async () => {}),
      shareDocument: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    widgetPublisher: createStubWidgetPublisher(),
    reminderScheduler: createStubReminderScheduler(),
    TimePicker: NativeTimePicker,
    describeDevice: () => "iPhone, iOS 19.0",
    generateUuid: randomUUID,
    subscribeToNetwork(listener) {
      networkListeners.add(listener);
      listener(isOnline);
      return () => networkListeners.delete(listener);
    },
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    subscribeToLinks(listener) {
      linkListeners.add(listener);
      if (launchUrl) listener(launchUrl);
      return () => linkListeners.delete(listener);
    },
    reportError: (error) => reportedErrors.push(error),
    ...overrides,

    server,
    requests,
    reportedErrors,
    setOnline(value) {
      isOnline = value;
      networkListeners.forEach((listener) => listener(value));
    },
    enterForeground: () => foregroundListeners.forEach((listener) => listener()),
    receiveLink: (url) => linkListeners.forEach((listener) => listener(url)),
  };
}
