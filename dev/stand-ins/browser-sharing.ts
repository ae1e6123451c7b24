import type { Sharing } from "@/lib/services/services";

async function downloadFile(fileName: string, text: string, type: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = fileName;
  link.click();
}

/** Downloads a file, a document as HTML, and copies a text. */
export const browserSharing: Sharing = {
  shareDocument: ({ name, html }) => downloadFile(`${name}.html`, html, "text/html"),
  shareJson: ({ name, json }) => downloadFile(`${name}.json`, json, "application/json"),
  shareText: (text) => navigator.clipboard.writeText(text),
  removeSharedFiles: async () => {},
};
