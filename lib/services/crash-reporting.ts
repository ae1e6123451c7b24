import { captureException, type ErrorEvent, type Exception, init } from "@sentry/react-native";
import { applicationId, nativeApplicationVersion, nativeBuildVersion } from "expo-application";
import { Platform } from "react-native";

import type { Services } from "@/lib/services/services";

const BUNDLE_FILENAME_PATTERN = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;

/**
 * An error's message can quote a lesson, a note or a helper message. Sentry also parses the lines
 * of that message as stack frames, so a frame keeps only its position, which a source map resolves.
 */
function redactException({ type, mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames?.map(({ filename = "", lineno, colno }) => ({
    filename: BUNDLE_FILENAME_PATTERN.test(filename) ? filename : "unknown",
    lineno,
    colno,
  }));
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames },
  };
}

/** An allowlist, so that a field that a later SDK adds is not sent. */
function redactEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

/** Reports uncaught errors from now on, and returns the reporter for caught ones. */
export function startCrashReporting(dsn: string | undefined): Services["reportError"] {
  // Replay and trace rates are omitted, because even a rate of 0 installs their integrations.
  init({
    dsn,
    release: `${applicationId}@${nativeApplicationVersion}+${nativeBuildVersion}`,
    dist: nativeBuildVersion ?? undefined,
    // The native SDK stores unsent events, and its own events bypass `beforeSend`.
    enableNative: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    beforeSend: redactEvent,
  });
  return (error) => void captureException(error);
}
