/** The parts of index.html that outlive a page: the basket count, the toast and the notice. */

import { formatCount } from "../format.js";
import { reportStorage } from "../storage.js";

const TOAST_DURATION_MS = 4000;
const NOTICE_COOKIE = "practice_notice=dismissed";
const NOTICE_COOKIE_MAX_AGE_SECONDS = 30 * 24 * 60 * 60;

let toastTimer;

export function setBasketCount(itemCount) {
  const badge = document.getElementById("basket-count");
  badge.textContent = itemCount;
  badge.hidden = itemCount === 0;
  const label = `Basket, ${formatCount(itemCount, "item")}`;
  document.getElementById("basket-link").setAttribute("aria-label", label);
}

export function showToast(text) {
  const toast = document.getElementById("toast");
  toast.textContent = text;
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
}

export function showPracticeNotice() {
  const notice = document.getElementById("practice-notice");
  notice.hidden = document.cookie.split("; ").includes(NOTICE_COOKIE);
  document.getElementById("dismiss-notice").addEventListener("click", () => {
    document.cookie = `${NOTICE_COOKIE}; Max-Age=${NOTICE_COOKIE_MAX_AGE_SECONDS}; SameSite=Lax`;
    notice.hidden = true;
    reportStorage();
  });
}
