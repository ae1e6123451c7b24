import { createCannedServer } from "@/dev/canned-server/canned-server";
import { listNotes } from "@/lib/notes/notes";
import {
  createDevice,
  dropNextReply,
  getRecords,
  launchDevice,
  type TestDevice,
} from "@/tests/support/test-device";

const HOUR_MS = 60 * 60 * 1000;
const STEP = { lessonId: "basics-1", stepId: "basics-1.intro" };

let phone: TestDevice;
let tablet: TestDevice;

function openDraft(device: TestDevice) {
  return device.notes.openDraft(listNotes(getRecords(device).note)[0]!);
}

function getTexts(device: TestDevice) {
  return listNotes(getRecords(device).note)
    .map((note) => note.text)
    .sort();
}

beforeEach(async () => {
  jest.useFakeTimers();
  const server = createCannedServer();
  phone = await createDevice(server);
  tablet = await createDevice(server);
  await phone.notes.saveDraft(phone.notes.createDraft(STEP), "original");
  await phone.sync.run();
  await tablet.sync.run();
});

afterEach(() => jest.useRealTimers());

test("an edit of another device's synced note makes no copy", async () => {
  await tablet.notes.saveDraft(openDraft(tablet), "edited");
  await tablet.sync.run();

  expect(getTexts(tablet)).toEqual(["edited"]);
});

test("an edit on a device whose clock is an hour slow survives", async () => {
  tablet.services.clock.getTime = () => Date.now() - HOUR_MS;

  await tablet.notes.saveDraft(openDraft(tablet), "edited");
  await tablet.sync.run();
  await phone.sync.run();

  expect(getTexts(phone)).toEqual(["edited"]);
});

test("a later edit replaces a note dated 2050", async () => {
  phone.services.clock.getTime = () => Date.UTC(2050, 0);
  await phone.notes.saveDraft(openDraft(phone), "from 2050");
  await phone.sync.run();
  await tablet.sync.run();

  await tablet.notes.saveDraft(openDraft(tablet), "later");
  await tablet.sync.run();
  await phone.sync.run();

  expect(getTexts(phone)).toEqual(["later"]);
});

test("an edit that arrives while the sheet is open is kept as a second note", async () => {
  const draft = openDraft(phone);
  await tablet.notes.saveDraft(openDraft(tablet), "tablet");
  await tablet.sync.run();
  await phone.sync.run();

  await phone.notes.saveDraft(draft, "phone");
  await phone.sync.run();

  expect(getTexts(phone)).toEqual(["phone", "tablet"]);
});

test("an edit after a lost reply and a restart makes no copy", async () => {
  await phone.notes.saveDraft(openDraft(phone), "first");
  dropNextReply(phone.services);
  await phone.sync.run();
  const restarted = await launchDevice(phone.services);

  await restarted.notes.saveDraft(openDraft(restarted), "second");
  await restarted.sync.run();

  expect(getTexts(restarted)).toEqual(["second"]);
});

test("text over the limit is stored up to 2,000 code points", async () => {
  await phone.notes.saveDraft(openDraft(phone), "🐞".repeat(2001));

  expect(getTexts(phone)).toEqual(["🐞".repeat(2000)]);
});

test("blank text deletes the note", async () => {
  await phone.notes.saveDraft(openDraft(phone), " \n");

  expect(getTexts(phone)).toEqual([]);
});
