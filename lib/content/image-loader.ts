import { createInvalidResponseError, sendRequest } from "@/lib/api/send-request";
import type { Services } from "@/lib/services/services";
import { throwStorageError } from "@/lib/storage/storage-error";

async function readImageBytes(response: Response): Promise<Uint8Array<ArrayBuffer>> {
  // A captive portal's page must not be stored under a path whose content never changes.
  if (!response.headers.get("Content-Type")?.startsWith("image/")) {
    throw createInvalidResponseError(response);
  }
  return new Uint8Array(await response.arrayBuffer());
}

/** Stores the image at `path` on the device, unless it is already there. */
export async function downloadImage(services: Services, path: string): Promise<void> {
  if (await services.imageCache.findUri(path)) return;
  const bytes = await sendRequest(services, new Request(services.apiUrl + path), readImageBytes);
  await services.imageCache.store(path, bytes).catch(throwStorageError);
}

/** Resolves to the stored image's URI, or to its address on the server until it is downloaded. */
export async function getImageUri(services: Services, path: string): Promise<string> {
  return (await services.imageCache.findUri(path)) ?? services.apiUrl + path;
}
