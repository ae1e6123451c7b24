import { defineRoute } from "@/dev/canned-server/route";

export const LANGUAGE_MODEL_ROUTES = [
  defineRoute("get", "/v1/language-model", ({ state, authenticate }) => ({
    isAvailable: state.hasChatModel,
    consent: authenticate().modelConsent,
  })),
  defineRoute("put", "/v1/language-model/consent", ({ state, body, authenticate }) => {
    const user = authenticate();
    user.modelConsent = body.isGranted ? "granted" : "declined";
    return { isAvailable: state.hasChatModel, consent: user.modelConsent };
  }),
];
