import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { LOGIN_PASSWORD, LOGINS } from "@/dev/logins";
import { fillField, pressButton, renderApp } from "@/tests/support/render-app";
import { createTestServices } from "@/tests/support/test-services";

async function openSignIn() {
  const services = renderApp(createTestServices());
  await pressButton("Sign in");
  return services;
}

async function submitSignIn(email: string, password: string) {
  await fillField("Email", email);
  await fillField("Password", password);
  await pressButton("Sign in");
}

test("the right email and password lead to Home", async () => {
  await openSignIn();

  await submitSignIn(LOGINS.free.email, LOGIN_PASSWORD);

  expect(await screen.findByText("Ready for a shift?")).toBeOnTheScreen();
});

test("an email with a capital letter and a trailing space opens the same account", async () => {
  await openSignIn();

  await submitSignIn("Free@glowbug.example ", LOGIN_PASSWORD);

  expect(await screen.findByText(/Frida Novak/)).toBeOnTheScreen();
});

test("a wrong password shows the cause and keeps the email", async () => {
  await openSignIn();

  await submitSignIn(LOGINS.free.email, "wrong-password");

  expect(await screen.findByText(/That email and password don't match/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("free@glowbug.example");
});

test("returning to a field removes the error of the last attempt", async () => {
  await openSignIn();
  await submitSignIn(LOGINS.free.email, "wrong-password");
  await screen.findByText(/That email and password don't match/);

  fireEvent(screen.getByLabelText("Password"), "focus");

  await waitFor(() => expect(screen.queryByText(/don't match/)).not.toBeOnTheScreen());
});

test("signing in offline asks to check the connection", async () => {
  const services = await openSignIn();
  act(() => services.setOnline(false));

  await submitSignIn(LOGINS.free.email, LOGIN_PASSWORD);

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

test("a malformed email is refused without a request", async () => {
  const services = await openSignIn();

  await submitSignIn("free@glowbug", LOGIN_PASSWORD);

  expect(await screen.findByText("Enter an email like name@example.com.")).toBeOnTheScreen();
  expect(services.requests).not.toContain("POST /v1/sessions");
});

test("the fields are marked for password managers", async () => {
  await openSignIn();

  expect(screen.getByLabelText("Email")).toHaveProp("textContentType", "username");
  expect(screen.getByLabelText("Password")).toHaveProp("autoComplete", "current-password");
});

test("the password can be revealed", async () => {
  await openSignIn();

  await pressButton("Show password");

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

test("a revoked session returns to Sign-in with its email and the reason", async () => {
  const services = renderApp();
  await screen.findByText("Courses");

  services.server.state.usersByToken.clear();
  act(() => services.enterForeground());

  expect(await screen.findByText(/You've been signed out/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("free@glowbug.example");
});
