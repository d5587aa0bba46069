/* The row editor, the image input and a report's result tables. */
.flex-container:has(> .rows) {
  flex-direction: column;
  gap: 8px;
}
form .aligned .flex-container:has(> .rows) + div.help,
form .aligned .form-row:has(.rows) ul.errorlist {
  margin: 6px 0 0;
  padding: 0;
}
.rows {
  position: relative;
  width: 100%;
  overflow-x: auto;
}
.rows table {
  width: 100%;
  margin-bottom: 8px;
}
.rows tr,
.rows thead th {
  border: 0;
  background: none;
}
.rows td,
.rows thead th {
  padding: 4px 8px 4px 0;
  border: 0;
}
.rows td :is(input[type='text'], select) {
  width: 100%;
  min-width: 80px;
  border: 1px solid var(--border-color);
}
.rows td input[type='text'][aria-invalid] {
  border-color: var(--error-fg);
}
.rows-label {
  min-width: 180px;
}
.rows-unit,
.rows-min,
.rows-max,
.rows-required {
  width: 116px;
  min-width: 116px;
}
.rows-controls {
  width: 128px;
  white-space: nowrap;
}
.rows button {
  min-width: 40px;
  height: 40px;
  margin-top: 2px;
  padding: 0 12px;
  border: 0;
  border-radius: var(--control-radius);
  color: var(--link-fg);
  background: var(--selected-bg);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.rows button[data-action='remove'] {
  color: var(--error-fg);
  background: var(--message-error-bg);
}
.rows tr:first-child [data-action='move-up'],
.rows tr:last-child [data-action='move-down'] {
  opacity: 0.4;
  cursor: default;
}

.image-input {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
}
.image-input img {
  width: 140px;
  height: 104px;
  padding: 8px;
  border: 1px solid var(--hairline-color);
  border-radius: var(--control-radius);
  object-fit: contain;
}
.aligned .image-input label {
  display: flex;
  align-items: center;
  gap: 8px;
  width: auto;
  padding: 10px 0 0;
}

.readonly:has(.report-results) {
  flex: 1;
}
.report-results {
  width: 100%;
  table-layout: fixed;
}
.report-results tr {
  background: none;
}
.report-results th {
  padding-left: 0;
  font-weight: 400;
}
.report-results tr:first-child > * {
  padding-top: 0;
}
.report-results tr:last-child > * {
  border: 0;
}
.report-results + br {
  display: none;
}
.image-input .size-error {
  margin-top: 6px;
  color: var(--error-fg);
  font-weight: 600;
}
