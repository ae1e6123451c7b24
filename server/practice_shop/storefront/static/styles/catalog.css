.hero {
  padding: 20px 40% 20px 20px;
  border-radius: 10px;
  background: #1d4553 url("../images/hero.svg") right bottom / auto 100% no-repeat;
  color: var(--paper);
}

.hero h1 {
  font-size: 1.5rem;
}

.hero p {
  margin-top: 8px;
  color: var(--marigold);
  font-size: 0.875rem;
  font-weight: 600;
}

.chips {
  display: flex;
  gap: 8px;
  margin: 0 -16px;
  padding: 0 16px;
  overflow-x: auto;
  scrollbar-width: none;
}

.chips a {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 22px;
  background: #f0e7d2;
  font-size: 0.9375rem;
  white-space: nowrap;
}

.chips [aria-current] {
  background: var(--ink);
  color: var(--paper);
}

.toolbar {
  flex-wrap: wrap;
  gap: 4px;
}

.product-grid {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 20px var(--card-gap);
}

.product-card {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 2px;
}

.product-image {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 10px;
  background: var(--rule);
}

.product-card h2 {
  max-width: var(--name-width);
  margin-top: 6px;
  overflow: hidden;
  font-size: 1rem;
  line-height: 1.25;
  white-space: var(--name-wrap);
}

.product-card .badge {
  position: absolute;
  top: 8px;
  left: 8px;
}

.product-card .badge-sold_out {
  background: var(--paper);
  color: var(--ink);
}

.pager {
  justify-content: center;
  gap: 20px;
  margin-top: 12px;
}

.stars {
  color: #a86a00;
  white-space: nowrap;
}

.product-page .product-image {
  max-width: max(280px, 62vh);
  margin-inline: auto;
  aspect-ratio: 5 / 4;
  object-fit: cover;
}

.product-price {
  color: var(--price-color);
  font-size: var(--price-size);
}

.add-controls {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.add-controls .button {
  flex-grow: 1;
}

.review {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 2px;
  padding-top: 12px;
  border-top: 1px solid var(--rule);
}

.review-comment {
  white-space: pre-line;
}

@media (min-width: 720px) {
  .hero {
    padding-block: 56px;
    padding-left: 40px;
  }

  .hero h1 {
    font-size: 2.5rem;
  }

  .hero p {
    font-size: 1.125rem;
  }

  .product-grid {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }
}
