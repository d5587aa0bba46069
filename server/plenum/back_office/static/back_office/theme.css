/* The app's typeface and colour tokens, as the admin's CSS variables. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('fonts/inter-regular.woff');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('fonts/inter-semibold.woff');
}

:root {
  --font-family-primary: Inter, system-ui, sans-serif;
  --primary: #0077b6;
  --secondary: #005a8d;
  --accent: #ffffff;
  --body-fg: #1f2937;
  --body-quiet-color: #4b5563;
  --header-bg: linear-gradient(100deg, #0077b6, #023e8a);
  --header-color: #ffffff;
  --link-fg: #005a8d;
  --link-hover-color: #023e8a;
  --hairline-color: #e5e7eb;
  --border-color: #8a94a3;
  --error-fg: #b91c1c;
  --message-success-bg: #d1fae5;
  --message-warning-bg: #fef3c7;
  --message-error-bg: #fee2e2;
  --darkened-bg: #f4f7fa;
  --selected-bg: #e6f3ff;
  --selected-row: #e6f3ff;
  --button-hover-bg: #023e8a;
  --default-button-bg: #005a8d;
  --default-button-hover-bg: #023e8a;
  --object-tools-bg: #005a8d;
  --object-tools-hover-bg: #023e8a;
  --close-button-bg: #005a8d;
  --close-button-hover-bg: #023e8a;
  --delete-button-bg: #b91c1c;
  --control-radius: 10px;
  --card-radius: 16px;
  --card-shadow: 0 1px 3px rgb(15 23 42 / 10%);
}

.badge {
  padding: 3px 10px;
  border-radius: 20px;
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
.badge.success {
  color: #064e3b;
  background: var(--message-success-bg);
}
.badge.warning {
  color: #78350f;
  background: var(--message-warning-bg);
}
.badge.danger {
  color: #7f1d1d;
  background: var(--message-error-bg);
}
.badge.neutral {
  color: #374151;
  background: #eef1f5;
}
