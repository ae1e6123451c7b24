button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  border: 0;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
}

.button {
  display: inline-flex;
  flex-shrink: 0;
  align-items: center;
  justify-content: center;
  min-height: 46px;
  padding: 8px 16px;
  border-radius: 8px;
  background: var(--ink);
  color: var(--paper);
  font-weight: 600;
}

.button-accent {
  background: var(--marigold);
  color: var(--ink);
}

.button-outline {
  border: 1.5px solid var(--ink);
  background: var(--card);
  color: var(--ink);
}

.button:disabled {
  cursor: default;
  opacity: 0.35;
}

.text-button {
  display: inline-flex;
  align-items: center;
  justify-self: start;
  min-height: 44px;
  padding: 0;
  font-size: 0.9375rem;
  text-decoration: underline;
  text-underline-offset: 3px;
  white-space: nowrap;
}

.back-link {
  gap: 8px;
  margin: -10px 0 -8px 2px;
  text-decoration: none;
}

.back-link::before {
  content: "";
  width: 8px;
  height: 8px;
  border: solid currentcolor;
  border-width: 0 0 2px 2px;
  transform: rotate(45deg);
}

.button-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(4.5rem, 30%), 1fr));
  gap: 8px;
}

.button-grid .button {
  padding-inline: 4px;
  font-size: 0.9375rem;
}

.form,
.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.field {
  gap: 4px;
}

.field label,
legend {
  display: var(--label-display, block);
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}

.field input,
input[type="search"],
select,
textarea {
  min-width: 0;
  min-height: 46px;
  padding: 8px 12px;
  border: 1px solid var(--control-border);
  border-radius: 8px;
  background: var(--card);
}

select {
  padding-right: 32px;
  background: var(--card) url("../images/chevron.svg") right 12px center / 12px no-repeat;
  appearance: none;
}

textarea {
  resize: vertical;
}

::placeholder {
  color: var(--ink-muted);
}

.field [aria-invalid] {
  outline: none;
  border: 2px solid var(--error);
}

.error {
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 600;
}

/* An empty alert stays in the accessibility tree, so that its next text is announced. */
.error:empty {
  position: absolute;
}

.inline-form {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 4px 8px;
}

.inline-form .field {
  display: contents;
}

.inline-form .field :is(label, p) {
  grid-column: 1 / -1;
}

.inline-form .field + .button {
  grid-area: 2 / 2;
}

input:is([type="radio"], [type="checkbox"]) {
  flex-shrink: 0;
  width: 20px;
  height: 20px;
  accent-color: var(--ink);
}

.checkbox,
.choice {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  cursor: pointer;
}

.choices {
  display: grid;
  gap: 8px;
}

.choice {
  gap: 12px;
  padding: 8px 12px;
}

.choice,
.rating-input label {
  border: 1px solid var(--control-border);
  border-radius: 8px;
}

:is(.choice, .rating-input label):has(:checked) {
  border-color: var(--ink);
  background: #fef3d7;
  box-shadow: inset 0 0 0 1px var(--ink);
}

.choice small {
  display: block;
  color: var(--ink-muted);
  font-size: 0.875rem;
}

.stepper {
  display: flex;
  justify-self: start;
  border: 1px solid var(--control-border);
  border-radius: 8px;
  background: var(--card);
}

.stepper > * {
  width: var(--stepper-size, 44px);
  height: var(--stepper-size, 44px);
  padding: 0;
  border: 0;
  background: none;
  font-weight: 600;
  line-height: 1;
  text-align: center;
}

.rating-input {
  display: flex;
  gap: 6px;
  min-width: 0;
  padding: 4px 0 0;
  border: 0;
}

.rating-input label {
  position: relative;
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 44px;
}

.rating-input input {
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}
