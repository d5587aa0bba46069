/* Sets the admin's CSS variables to the app's colour tokens. */
:root {
  --primary: #0077b6;
  --secondary: #005a8d;
  --accent: #ffffff;
  --body-fg: #1f2937;
  --body-quiet-color: #4b5563;
  --link-fg: #005a8d;
  --button-bg: #005a8d;
  --default-button-bg: #005a8d;
  --breadcrumbs-bg: #023e8a;
}

#site-name a {
  display: flex;
  align-items: center;
  gap: 12px;
}

.theme-toggle {
  display: none;
}
