import { createElement } from "../dom.js";
import { formatCount } from "../format.js";
import { createNote } from "./layout.js";

export const RATINGS = [1, 2, 3, 4, 5];

export function createStars(rating) {
  const stars = RATINGS.map((value) => (value <= rating ? "★" : "☆")).join("");
  const label = `${rating} out of 5 stars`;
  return createElement("span", { class: "stars", role: "img", "aria-label": label }, stars);
}

export function createRatingSummary({ averageRating, reviewCount }) {
  if (averageRating === null) return createNote("No reviews yet");
  return createNote(
    createElement("span", { class: "stars", role: "img", "aria-label": "Rated" }, "★ "),
    createElement("b", {}, averageRating.toFixed(1)),
    ` · ${formatCount(reviewCount, "review")}`,
  );
}
