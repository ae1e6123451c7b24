import type { Sharing } from "@/lib/services/services";

/** Downloads a document as HTML, and copies a link. */
export const browserSharing: Sharing = {
  async shareDocument({ name, html }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([html], { type: "text/html" }));
    link.download = `${name}.html`;
    link.click();
  },

  shareLink: (url) => navigator.clipboard.writeText(url),
};
