import { act, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { getRecordData, putRecord } from "@/dev/canned-server/state";
import { fillField, pressButton, renderApp } from "@/tests/support/render-app";
import { buildFinishedProgress, createServicesWithProgress } from "@/tests/support/seed-progress";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openURL: jest.fn(async () => true),
}));

async function openFinishedCourse(scores: number[]) {
  const entries = scores.map((score, index) => [
    `basics-${index + 1}`,
    buildFinishedProgress(score),
  ]);
  const services = renderApp(createServicesWithProgress(Object.fromEntries(entries)));
  await pressButton(/^Testing basics, 3 of 3/);
  return services;
}

async function openForm() {
  const services = await openFinishedCourse([70, 70, 70]);
  await pressButton(/Your certificate is ready$/);
  return services;
}

async function issueCertificate() {
  const services = await openForm();
  await pressButton("Issue my certificate");
  await screen.findByText("Awarded to");
  return services;
}

test("under the pass mark, the lessons to retake are listed lowest first", async () => {
  await openFinishedCourse([60, 100, 40]);

  const rows = await screen.findAllByRole("button", { name: /^The .*Finished$/ });

  expect(rows.map((row) => row.props.accessibilityLabel.split(",")[0])).toEqual([
    "The fix that broke checkout",
    "The coupon that failed",
  ]);
});

test("the certificate carries the confirmed name intact", async () => {
  await openForm();

  await fillField("Name on the certificate", "Siân ليلى 山田");
  await pressButton("Issue my certificate");

  expect(await screen.findByRole("heading", { name: "Siân ليلى 山田" })).toBeOnTheScreen();
});

test("issuing offline asks for a connection", async () => {
  const services = await openForm();
  act(() => services.setOnline(false));

  await pressButton("Issue my certificate");

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

test("the certificate is shared as a file named by its code", async () => {
  const services = await issueCertificate();

  await pressButton("Share as a PDF");

  expect(services.sharing.shareDocument).toHaveBeenCalledWith({
    name: "Glowbug certificate 7KQ2M-X94TD",
    html: "<h1>Certificate 7KQ2M-X94TD</h1>",
  });
});

test("the public page opens at the certificate's code", async () => {
  await issueCertificate();

  await pressButton("Open the public page");

  expect(openURL).toHaveBeenCalledWith("http://127.0.0.1/certificates/7KQ2M-X94TD");
});

test("a revoked certificate can no longer be shared", async () => {
  const user = (await issueCertificate()).server.getLoginUser("free");

  putRecord(user, "certificate", "basics", {
    ...getRecordData(user, "certificate", "basics")!,
    status: "revoked",
  });

  expect(await screen.findByText(/This certificate was withdrawn/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Share as a PDF" })).not.toBeOnTheScreen();
});
