.data-import #content {
  max-width: 1120px;
}

.data-import #content h1 {
  overflow-wrap: anywhere;
}

.data-import .panel {
  margin-bottom: 20px;
  overflow: hidden;
  border: 1px solid #dbe3ea;
  border-radius: 12px;
  background: #ffffff;
}

.data-import .panel h2 {
  margin: 0;
  padding: 16px 20px;
  font-size: 1rem;
  font-weight: 600;
}

.data-import .panel > :is(.panel-row, .table-scroll, details):not(:first-child) {
  border-top: 1px solid var(--hairline-color);
}

.data-import .count {
  margin-left: 6px;
  color: var(--body-quiet-color);
  font-weight: 400;
}

.data-import .panel-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin: 0;
  padding: 16px 20px;
}

.data-import .panel-row > div {
  flex: 1 1 240px;
}

.data-import .panel-row :is(h3, h3 label) {
  margin: 0 0 2px;
  padding: 0;
  color: var(--body-fg);
  font-size: 0.875rem;
  font-weight: 600;
}

.data-import .panel-row p {
  margin: 0;
  padding: 0;
  color: var(--body-quiet-color);
  line-height: 1.45;
}

.data-import .panel-row .errorlist {
  flex-basis: 100%;
  order: 1;
  margin: 0;
  padding: 10px 14px 6px;
  border-radius: 8px;
  background: #fef2f2;
  color: #991b1b;
}

.data-import .date-field {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--body-quiet-color);
}

.data-import .panel-row input:is([type='date'], [type='file']) {
  box-sizing: border-box;
  max-width: 100%;
  height: 44px;
  margin: 0;
  padding: 6px 10px;
  border: 1px solid var(--border-color);
  border-radius: 8px;
  font: inherit;
}

.data-import ::file-selector-button {
  height: 30px;
  margin-right: 10px;
  padding: 0 12px;
  border: 0;
  border-radius: 6px;
  background: #e3f2fa;
  color: var(--link-fg);
  font: inherit;
  cursor: pointer;
}

.data-import #content .action {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  min-width: 180px;
  height: 44px;
  padding: 0 18px;
  border: 1px solid var(--link-fg);
  border-radius: 8px;
  background: #ffffff;
  color: var(--link-fg);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.data-import #content .action-primary {
  background: var(--default-button-bg);
  color: #ffffff;
}

.data-import #content .action:hover {
  filter: brightness(0.94);
}

.data-import #content .action:disabled {
  opacity: 0.7;
  cursor: progress;
}

.data-import .panel summary {
  padding: 14px 20px;
  color: var(--link-fg);
  cursor: pointer;
}

.data-import .table-scroll {
  max-height: 440px;
  overflow: auto;
}

.data-import .table-scroll table {
  min-width: 720px;
}

.data-import .panel table {
  width: 100%;
}

.data-import .panel :is(th, td) {
  max-width: 560px;
  padding: 10px 12px;
  overflow-wrap: break-word;
}

.data-import .panel :is(th, td):first-child {
  max-width: 160px;
  padding-left: 20px;
}

.data-import .panel thead th {
  position: sticky;
  top: 0;
  background: #f1f5f9;
  white-space: nowrap;
}

.data-import .notice {
  margin-bottom: 20px;
  padding: 14px 20px;
  border-radius: 12px;
  background: #e3f2fa;
  color: #023e8a;
  line-height: 1.5;
  overflow-wrap: anywhere;
}

.data-import .notice strong {
  display: block;
  font-size: 0.9375rem;
}

.data-import .notice a {
  text-decoration: underline;
}

.data-import .notice-warning {
  background: #fef3c7;
  color: #78350f;
}

.data-import .notice-error {
  background: #fee2e2;
  color: #991b1b;
}

.data-import .record-counts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  gap: 16px;
  margin: 0 0 20px;
}

.data-import .record-counts .panel {
  margin: 0;
  padding: 14px 20px;
}

.data-import .record-counts dd {
  margin: 0;
  color: var(--body-quiet-color);
}

.data-import .record-counts strong {
  color: var(--body-fg);
  font-size: 1.75rem;
  line-height: 1.4;
}

.data-import .confirm-bar {
  position: sticky;
  bottom: 12px;
  display: flex;
  gap: 12px;
  padding: 12px 20px;
  box-shadow: 0 4px 16px rgb(15 23 42 / 16%);
}

@media (max-width: 600px) {
  .data-import #content .action {
    flex: 1 1 auto;
    min-width: 0;
  }

  .data-import .date-field,
  .data-import .panel-row input[type='file'] {
    justify-content: space-between;
    width: 100%;
  }
}
