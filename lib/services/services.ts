import type { ComponentType, Ref } from "react";

import type { RequestIdentity } from "@/lib/accounts/identity";
import type { Billing } from "@/lib/billing/billing";
import type { ReminderScheduler } from "@/lib/reminders/reminders";
import type { Recorder } from "@/lib/voice/recorder";
import type { Speaker } from "@/lib/voice/speaker";
import type { WidgetPublisher } from "@/lib/widgets/snapshot";

export type Unsubscribe = () => void;

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Secure storage for one string: the session's credentials. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number, reason?: string): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** Lesson images on the device, keyed by their path on the API. A path's content never changes. */
export interface ImageCache {
  /** Resolves to a URI that loads without a connection, or null if `path` is not stored. */
  findUri(path: string): Promise<string | null>;
  store(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  removeAllExcept(paths: string[]): Promise<void>;
}

export interface Clock {
  /** The device's clock, in milliseconds since the epoch. It may be wrong. */
  getTime(): number;
  /** An IANA name such as `Europe/Berlin`. */
  getTimeZone(): string;
}

export interface WebViewHandle {
  goBack(): void;
}

export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  url: string;
  label: string;
  /** A navigation to any other URL is cancelled. */
  isUrlAllowed: (url: string) => boolean;
  onMessage: (text: string) => void;
  onHistoryChange: (canGoBack: boolean) => void;
  /** The page failed to load, or its process ended. */
  onError: () => void;
}

export interface TimePickerProps {
  /** `HH:mm`. */
  time: string;
  label: string;
  onChange: (time: string) => void;
  /** A picker that is a dialog has closed. The parent then stops rendering it. */
  onClose: () => void;
}

/** The system's share sheet. Each method also resolves when the learner dismisses it. */
export interface Sharing {
  /** Shares a self-contained page as a PDF. `name` is the file's name without an extension. */
  shareDocument(document: { name: string; html: string }): Promise<void>;
  shareJson(file: { name: string; json: string }): Promise<void>;
  shareText(text: string): Promise<void>;
  /** A shared file stays on the device until then, because its recipient may read it later. */
  removeSharedFiles(): Promise<void>;
}

/** Everything that a test or the browser preview replaces. The entry point supplies it. */
export interface Services {
  apiUrl: string;
  fetch(request: Request, init: { signal: AbortSignal }): Promise<Response>;
  openSocket(url: string, handlers: SocketHandlers): Socket;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  imageCache: ImageCache;
  billing: Billing;
  requestIdentity: RequestIdentity;
  recorder: Recorder;
  speaker: Speaker;
  clock: Clock;
  WebView: ComponentType<WebViewProps>;
  sharing: Sharing;
  widgetPublisher: WidgetPublisher;
  reminderScheduler: ReminderScheduler;
  TimePicker: ComponentType<TimePickerProps>;
  /** The model and system version, for a bug report. */
  describeDevice(): string;
  generateUuid(): string;
  /** Calls `listener` with the current state, then on each change. */
  subscribeToNetwork(listener: (isOnline: boolean) => void): Unsubscribe;
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** Calls `listener` with the URL of the link or reminder that launched the app, then each later one. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
  /** Receives unexpected errors: those of background work, and crashes of a screen. */
  reportError(error: unknown): void;
}
