import { callApi } from "../api.js";
import { createElement } from "../dom.js";
import { formatDate } from "../format.js";
import { createButton, createCountingField, createForm } from "./forms.js";
import { createCard, createNote } from "./layout.js";
import { createStars, RATINGS } from "./rating.js";
import { showToast } from "./site.js";

export function createReviewList(reviews, onChange) {
  return createCard(
    "Reviews",
    reviews.length === 0 && createNote("Be the first to review this product."),
    reviews.map((review) => createReview(review, onChange)),
  );
}

export function createReviewForm(productId, onChange) {
  async function postReview({ rating = 0, comment }) {
    await callApi("POST", `/products/${productId}/reviews`, { rating: Number(rating), comment });
    showToast("Thank you for your review.");
    await onChange();
  }

  return createCard(
    "Write a review",
    createForm(
      postReview,
      createElement(
        "fieldset",
        { class: "rating-input" },
        createElement("legend", {}, "Your rating"),
        RATINGS.map((value) =>
          createElement(
            "label",
            {},
            createElement("input", { type: "radio", name: "rating", value }),
            `${value} ★`,
          ),
        ),
      ),
      createCountingField({
        label: "Your review",
        name: "comment",
        tagName: "textarea",
        rows: 3,
        hint: "10 to 500 characters.",
      }),
      createButton("Post review", { class: "button button-outline" }),
    ),
  );
}

function createReview(review, onChange) {
  async function deleteReview() {
    await callApi("DELETE", `/reviews/${review.id}`);
    showToast("Your review was deleted.");
    await onChange();
  }

  return createElement(
    "article",
    { class: "review" },
    createElement(
      "div",
      { class: "row" },
      createElement("b", {}, review.author),
      createStars(review.rating),
    ),
    review.comment && createElement("p", { class: "review-comment" }, review.comment),
    createNote(formatDate(review.createdAt)),
    review.isOwn &&
      createForm(deleteReview, createButton("Delete my review", { class: "text-button" })),
  );
}
