/** Reports the page's activity to the app that shows the shop. */

const CONSOLE_LEVELS = ["log", "info", "warn", "error"];

export function postToHost(type, payload) {
  const message = JSON.stringify({ source: "moonbasket", type, time: Date.now(), ...payload });
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  // The frame-ancestors directive decides which origins can be the parent.
  else if (window.parent !== window) window.parent.postMessage(message, "*");
}

export function startInspector() {
  for (const level of CONSOLE_LEVELS) {
    const writeToConsole = console[level];
    console[level] = (...values) => {
      writeToConsole(...values);
      reportConsoleMessage(level, values.map(String).join(" "));
    };
  }
  // The error event of an image does not bubble, so this listener captures.
  window.addEventListener("error", reportErrorEvent, true);
  window.addEventListener("unhandledrejection", (event) => {
    reportConsoleMessage("error", `Uncaught (in promise) ${event.reason}`);
  });
  new PerformanceObserver(reportImageRequests).observe({ type: "resource", buffered: true });
}

function reportConsoleMessage(level, text) {
  postToHost("console", { level, text });
}

function reportErrorEvent(event) {
  const text =
    event.target instanceof HTMLImageElement
      ? `Failed to load resource: ${new URL(event.target.src).pathname}`
      : event.message;
  reportConsoleMessage("error", text);
}

function reportImageRequests(entryList) {
  for (const entry of entryList.getEntries()) {
    if (entry.initiatorType !== "img") continue;
    postToHost("image", {
      url: new URL(entry.name).pathname,
      // WebKit does not implement responseStatus.
      status: entry.responseStatus || null,
      durationMs: Math.round(entry.duration),
    });
  }
}
