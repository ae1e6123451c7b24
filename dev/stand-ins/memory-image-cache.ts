import type { ImageCache } from "@/lib/services/services";

/** expo-file-system works in neither the browser nor Jest. */
export function createMemoryImageCache(
  createUri: (bytes: Uint8Array<ArrayBuffer>, path: string) => string,
): ImageCache {
  const urisByPath = new Map<string, string>();
  return {
    findUri: async (path) => urisByPath.get(path) ?? null,
    async store(path, bytes) {
      urisByPath.set(path, createUri(bytes, path));
    },
    async removeAllExcept(paths) {
      for (const path of urisByPath.keys()) {
        if (!paths.includes(path)) urisByPath.delete(path);
      }
    },
  };
}
