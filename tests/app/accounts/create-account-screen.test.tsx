import { screen } from "@testing-library/react-native";

import { fillField, pressButton, renderApp } from "@/tests/support/render-app";
import { createTestServices } from "@/tests/support/test-services";

async function submitForm({
  name = "Sam Rivera",
  email = "sam@example.com",
  password = "long enough",
}) {
  renderApp(createTestServices());
  await pressButton("Create account");
  await fillField("Name", name);
  await fillField("Email", email);
  await fillField("Password", password);
  await pressButton("Create account");
}

test("a new account leads to Home under its name", async () => {
  await submitForm({ name: "Siân 山田" });

  expect(await screen.findByText(/^Good \w+, Siân 山田$/)).toBeOnTheScreen();
});

test.each([
  [{ name: "  " }, "Enter your name."],
  [{ name: "n".repeat(81) }, "Use at most 80 characters."],
  [{ email: "sam" }, "Enter an email like name@example.com."],
  [{ password: "7 chars" }, "Use at least 8 characters."],
  [{ password: "🌙🌙🌙🌙" }, "Use at least 8 characters."],
])("invalid input %# shows its error beside the field", async (values, expectedMessage) => {
  await submitForm(values);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("an email that has an account shows the cause", async () => {
  await submitForm({ email: "free@glowbug.example" });

  expect(await screen.findByText(/An account with this email already exists/)).toBeOnTheScreen();
});

test("switching to Sign-in keeps the typed email", async () => {
  await submitForm({ email: "free@glowbug.example" });

  await pressButton("Have an account? Sign in");

  expect(await screen.findByText("Welcome back")).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("free@glowbug.example");
});
