import { randomUUID } from "node:crypto";

import { defineRoute } from "@/dev/canned-server/route";

export const SPEECH_ROUTES = [
  defineRoute("post", "/v1/transcriptions", ({ authenticate }) => {
    authenticate();
    return { id: randomUUID(), text: null, errorCode: null };
  }),
  defineRoute("get", "/v1/transcriptions/{id}", ({ state, params, authenticate }) => {
    authenticate();
    return { id: params.id ?? "", ...state.transcription };
  }),
];
