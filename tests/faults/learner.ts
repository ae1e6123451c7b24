/** A simulated learner, who works on two devices and remembers every edit. */
import { randomInt } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import type { Lesson } from "@/lib/content/types";
import { getSolution } from "@/lib/tasks/check-answer";
import { type Device, startDevice } from "@/tests/faults/device";
import { createNetwork, type TrafficCounts } from "@/tests/faults/network";

const MAX_EDIT_INTERVAL_MS = 60_000;
const NOTE_SHARE = 0.3;

export interface Learner {
  token: string;
  devices: Device[];
  /** By task ID. */
  attemptCounts: Record<string, number>;
  /** By note ID. Each note is written once. */
  noteTexts: Record<string, string>;
  isSynced(): boolean;
  makeEdit(): Promise<void>;
  startEditing(): void;
  stopEditing(): void;
}

function selectRandomItem<Item>(items: Item[]): Item {
  return items[randomInt(items.length)] as Item;
}

export async function createLearner(
  apiUrl: string,
  token: string,
  lesson: Lesson,
  counts: TrafficCounts,
): Promise<Learner> {
  const phone = await startDevice(apiUrl, token, createNetwork(counts));
  const tablet = await startDevice(apiUrl, token, createNetwork(counts));
  const devices = [phone, tablet];
  const taskSteps = lesson.steps.filter((step) => step.kind === "task");
  const attemptCounts: Learner["attemptCounts"] = {};
  const noteTexts: Learner["noteTexts"] = {};
  let timer: NodeJS.Timeout | undefined;

  function isSynced(): boolean {
    return (
      devices.every((device) => device.isConnected() && device.isIdle()) &&
      phone.network.announcedVersion === tablet.network.announcedVersion &&
      isDeepStrictEqual(phone.records.state.getState(), tablet.records.state.getState())
    );
  }

  async function makeEdit(): Promise<void> {
    const { notes, progress } = selectRandomItem(devices);
    const step = selectRandomItem(taskSteps);
    if (Math.random() < NOTE_SHARE) {
      const draft = notes.createDraft({ lessonId: lesson.id, stepId: step.id });
      const text = `Note ${draft.id}`;
      noteTexts[draft.id] = text;
      await notes.saveDraft(draft, text);
    } else {
      attemptCounts[step.id] = (attemptCounts[step.id] ?? 0) + 1;
      await progress.recordAttempt(lesson, step.id, getSolution(step.task));
    }
  }

  function scheduleEdit(): void {
    timer = setTimeout(() => {
      void makeEdit();
      scheduleEdit();
    }, randomInt(MAX_EDIT_INTERVAL_MS));
  }

  return {
    token,
    devices,
    attemptCounts,
    noteTexts,
    isSynced,
    makeEdit,
    startEditing: scheduleEdit,
    stopEditing: () => clearTimeout(timer),
  };
}
