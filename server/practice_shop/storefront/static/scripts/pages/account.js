import { callApi } from "../api.js";
import {
  createButton,
  createCheckbox,
  createCountingField,
  createField,
  createForm,
} from "../components/forms.js";
import { createCard, createColumns, createNote, loadPageSettings } from "../components/layout.js";
import { showToast } from "../components/site.js";
import { createElement } from "../dom.js";

export async function loadAccountPage() {
  const [{ page, text }, account] = await Promise.all([
    loadPageSettings("account"),
    callApi("GET", "/account"),
  ]);
  page.append(
    createElement("h1", {}, text.heading),
    createColumns(
      [createMembershipCard(account), createProfileCard(account)],
      createPasswordCard(),
    ),
  );
  return page;
}

function createMembershipCard({ isMember }) {
  async function toggleMembership() {
    const account = await callApi("PUT", "/account/membership", { isMember: !isMember });
    showToast(account.isMember ? "You are now a member." : "You are no longer a member.");
    card.replaceWith(createMembershipCard(account));
  }

  const card = createCard(
    "Night Owl membership",
    createElement(
      "p",
      {},
      isMember
        ? "You are a member, with free standard delivery."
        : "Members get free standard delivery.",
    ),
    createForm(
      toggleMembership,
      createButton(isMember ? "End membership" : "Become a member", {
        class: "button button-accent",
      }),
    ),
  );
  card.classList.add("membership-card");
  return card;
}

function createProfileCard(account) {
  async function saveProfile(profile) {
    await callApi("PUT", "/account", profile);
    showToast("Your details are saved.");
  }

  return createCard(
    "Your details",
    createForm(
      saveProfile,
      createField({ label: "Full name", name: "name", value: account.name }),
      createField({
        label: "Email",
        name: "email",
        value: account.email,
        inputmode: "email",
        autocapitalize: "none",
      }),
      // A phone keypad has no letters, which would put a class of invalid input out of reach.
      createField({ label: "Phone (optional)", name: "phone", value: account.phone ?? "" }),
      createButton("Save details"),
    ),
  );
}

function createPasswordCard() {
  async function changePassword({ password, confirmation }) {
    await callApi("PUT", "/account/password", { password, confirmation });
    showToast("Your password is changed.");
  }

  function setPasswordVisibility({ target }) {
    for (const name of ["password", "confirmation"]) {
      target.form.elements[name].type = target.checked ? "text" : "password";
    }
  }

  const passwordAttributes = { type: "password", autocapitalize: "none", spellcheck: "false" };
  return createCard(
    "Change password",
    createForm(
      changePassword,
      createCountingField({
        label: "New password",
        name: "password",
        hint: "8 to 64 characters.",
        ...passwordAttributes,
      }),
      createField({ label: "Repeat new password", name: "confirmation", ...passwordAttributes }),
      createCheckbox("Show passwords", { onchange: setPasswordVisibility }),
      createButton("Change password"),
      createNote("Make one up. Never use a real password in a test."),
    ),
  );
}
