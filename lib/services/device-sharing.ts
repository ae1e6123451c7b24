import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { Sharing } from "@/lib/services/services";

// iOS ignores the page's own `@page` margins.
const IOS_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, "shared");
}

function prepareSharedFile(fileName: string): File {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const deviceSharing: Sharing = {
  async shareDocument({ name, html }) {
    const { uri } = await printToFileAsync({ html, margins: IOS_MARGINS });
    // The recipient sees the file's name, and the printed file has a random one.
    const file = prepareSharedFile(`${name}.pdf`);
    new File(uri).moveSync(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },

  async shareJson({ name, json }) {
    const file = prepareSharedFile(`${name}.json`);
    file.write(json);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },

  async removeSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
