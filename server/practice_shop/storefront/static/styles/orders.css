.thumbnail {
  flex-shrink: 0;
  width: var(--thumbnail-size, 56px);
  height: var(--thumbnail-size, 56px);
  border-radius: 8px;
}

.thumbnails {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.line {
  display: flex;
  align-items: center;
  gap: 12px;
}

.line > div {
  flex: 1;
  min-width: 0;
}

.basket-line + .basket-line {
  padding-top: 12px;
  border-top: 1px solid var(--rule);
}

.line-controls {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: start;
  gap: 12px;
  margin-top: 12px;
}

.rows {
  display: grid;
  gap: 6px;
}

.rows dd {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

:is(.rows, .line) + .rows {
  padding-top: 12px;
  border-top: 1px solid var(--rule);
}

.row-discount {
  color: var(--success);
}

.row-total {
  margin-top: 4px;
  padding-top: 10px;
  border-top: 1px solid var(--rule);
  font-size: 1.125rem;
  font-weight: 700;
}

.address-card {
  min-width: var(--address-width);
}

.summary-card {
  min-width: var(--summary-width);
}

address {
  font-style: normal;
  white-space: pre-line;
}

.order-list {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 20rem), 1fr));
  gap: 12px;
}

.membership-card {
  border: 0;
  background: #1d4553;
  color: var(--paper);
}

.membership-card .error {
  color: #ffc9c4;
}

.tool-card {
  border: 1.5px dashed var(--control-border);
  background: none;
}
