import { type ApiClient, getResponseData } from "@/lib/api/api-client";
import { ApiError } from "@/lib/api/api-error";

const POLL_INTERVAL_MS = 500;

/** Uploads `file` and polls for its transcript. The server ends every job within two minutes. */
export async function transcribeRecording(
  api: ApiClient,
  file: Blob,
  signal: AbortSignal,
): Promise<string> {
  const form = new FormData();
  form.append("recording", file);
  let transcription = await getResponseData(
    // The generated type of a file is `string`, so the serializer supplies the real body.
    api.POST("/v1/transcriptions", { body: { recording: "" }, bodySerializer: () => form }),
  );
  const params = { path: { id: transcription.id } };
  while (transcription.text === null) {
    const { errorCode } = transcription;
    if (errorCode) throw new ApiError(errorCode, `Transcription failed: ${errorCode}`);
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    if (signal.aborted) throw new Error("The transcription was aborted");
    transcription = await getResponseData(api.GET("/v1/transcriptions/{id}", { params }));
  }
  return transcription.text;
}
