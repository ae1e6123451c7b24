import { Directory, File, Paths } from "expo-file-system";

import type { ImageCache } from "@/lib/services/services";

// The system may purge the cache directory, which would break offline lessons.
function getImageDirectory(): Directory {
  return new Directory(Paths.document, "lesson-images");
}

function getFileName(path: string): string {
  return path.replace(/[^\w.-]/g, "_");
}

export const fileImageCache: ImageCache = {
  async findUri(path) {
    const file = new File(getImageDirectory(), getFileName(path));
    return file.exists ? file.uri : null;
  },

  async store(path, bytes) {
    // The rename keeps an interrupted write from looking like a stored image.
    const partialFile = new File(getImageDirectory(), `${getFileName(path)}.partial`);
    partialFile.create({ intermediates: true, overwrite: true });
    partialFile.write(bytes);
    partialFile.moveSync(new File(getImageDirectory(), getFileName(path)), { overwrite: true });
  },

  async removeAllExcept(paths) {
    const directory = getImageDirectory();
    if (!directory.exists) return;
    const retainedNames = new Set(paths.map(getFileName));
    for (const entry of directory.list()) {
      if (!retainedNames.has(entry.name)) entry.delete();
    }
  },
};
