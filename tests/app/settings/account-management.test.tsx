import { screen } from "@testing-library/react-native";

import { CANNED_CODE } from "@/dev/canned-server/routes/account-settings";
import { updateAccount } from "@/dev/canned-server/state";
import { LOGIN_PASSWORD, LOGINS } from "@/dev/logins";
import { enterText, launchApp, pressLabels } from "@/tests/support/drive-app";
import { createTestServices, type TestServicesOptions } from "@/tests/support/test-services";

const HOME_TEXT = "Courses";
const DELETION_NOTICE = /^Your account was deleted/;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openSettings(services = createTestServices({ signedInAs: "free" })) {
  await launchApp(services);
  await pressLabels("Profile", /^Settings and account/);
  return services;
}

describe("one-tap sign-in", () => {
  async function openSignIn(options?: TestServicesOptions) {
    const services = createTestServices(options);
    services.server.state.identityProviders = [{ provider: "google", clientId: "client" }];
    await launchApp(services);
    await pressLabels("Sign in");
  }

  test("a provider that is not configured has no button", async () => {
    await openSignIn();

    expect(screen.getAllByText(/^Continue with/).map((text) => text.props.children)).toEqual([
      "Continue with Google",
    ]);
  });

  test("one tap opens Home", async () => {
    await openSignIn();

    await pressLabels("Continue with Google");

    expect(screen.getByText(HOME_TEXT)).toBeOnTheScreen();
  });

  test("a cancelled prompt shows no error", async () => {
    await openSignIn({ requestIdentity: async () => null });

    await pressLabels("Continue with Google");

    expect(screen.queryByText(/try again/i)).not.toBeOnTheScreen();
  });

  test("a failed prompt is explained", async () => {
    await openSignIn({ requestIdentity: () => Promise.reject(new Error("state_mismatch")) });

    await pressLabels("Continue with Google");

    expect(screen.getByText(/^That sign-in didn't finish/)).toBeOnTheScreen();
  });
});

describe("password reset", () => {
  beforeEach(async () => {
    await launchApp(createTestServices());
    await pressLabels("Sign in");
    await enterText("Email", LOGINS.free.email);
    await pressLabels("Forgot your password?", "Email me a code");
    await enterText("New password", "a new password");
  });

  test("a second code, pasted with spaces, signs in", async () => {
    await pressLabels("Send a new code");
    await enterText("Code", " 1234 5678 ");

    await pressLabels("Save and sign in");

    expect(screen.getByText(HOME_TEXT)).toBeOnTheScreen();
  });

  test("a wrong code is explained", async () => {
    await enterText("Code", "00000000");

    await pressLabels("Save and sign in");

    expect(screen.getByText(/^That code didn't work/)).toBeOnTheScreen();
  });
});

describe("settings", () => {
  test("a new name is shown after saving", async () => {
    await openSettings();
    await pressLabels(/^Name/);
    await enterText("Name", " Siân ");

    await pressLabels("Save");

    expect(screen.getByLabelText("Name, Siân")).toBeOnTheScreen();
  });

  test("the mailed code confirms the email", async () => {
    await openSettings();
    await pressLabels("Confirm my email");
    await enterText("Code", CANNED_CODE);

    await pressLabels("Confirm");

    expect(screen.getByText("Email confirmed")).toBeOnTheScreen();
  });

  test.each([
    [LOGIN_PASSWORD, /^Your password is changed/],
    ["wrong password", "That isn't your current password."],
  ])("a password change with %j shows %s", async (currentPassword, expectedText) => {
    await openSettings();
    await pressLabels("Change password");
    await enterText("Current password", currentPassword);
    await enterText("New password", "a new password");

    await pressLabels("Save password");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("the export is shared as a file", async () => {
    const { sharing } = await openSettings();

    await pressLabels(/^Export my data/);

    expect(sharing.shareJson).toHaveBeenCalledWith({
      name: "My Glowbug data",
      json: expect.stringContaining(LOGINS.free.email),
    });
  });

  test("an export without a connection says so", async () => {
    const services = await openSettings();
    services.setOnline(false);

    await pressLabels(/^Export my data/);

    expect(screen.getByText(/^Glowbug can't be reached/)).toBeOnTheScreen();
  });
});

describe("account deletion", () => {
  test("the device keeps no key of the account and no shared file", async () => {
    const { storage, sharing } = await openSettings();
    await pressLabels("Delete account");
    await enterText("Current password", LOGIN_PASSWORD);

    await pressLabels("Delete my account", "Delete for good");

    expect(await storage.getAllKeys()).toEqual(["formatVersion"]);
    expect(sharing.removeSharedFiles).toHaveBeenCalled();
  });

  test("an account without a password only confirms", async () => {
    const services = createTestServices({ signedInAs: "free" });
    updateAccount(services.server.getLoginUser("free"), { hasPassword: false });
    await openSettings(services);

    await pressLabels("Delete account", "Delete my account", "Delete for good");

    expect(screen.getByText(DELETION_NOTICE)).toBeOnTheScreen();
  });

  test("a learner with a plan is warned that billing continues", async () => {
    await openSettings(createTestServices({ signedInAs: "plus" }));

    await pressLabels("Delete account");

    expect(screen.getByText("This doesn't cancel a subscription")).toBeOnTheScreen();
  });
});
