/* The header, navigation, page title, messages and login page. */
body {
  background: var(--darkened-bg);
}
#header {
  padding: 12px 24px;
}
#site-name {
  margin: 0;
  font-size: 1.125rem;
  font-weight: 600;
}
#site-name a {
  display: flex;
  align-items: center;
  gap: 12px;
}
#site-name img {
  padding: 4px;
  border-radius: var(--control-radius);
  background: var(--body-bg);
}
#user-tools,
#logout-form button {
  font-size: 0.8125rem;
  font-weight: 400;
  letter-spacing: 0;
  text-transform: none;
}
#user-tools {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 4px 20px;
}
#user-tools a,
#logout-form button {
  border: 0;
}
.theme-toggle {
  display: none;
}

.page-navigation {
  flex: 0 0 200px;
  padding: 20px 12px;
  border-right: 1px solid var(--hairline-color);
  background: var(--body-bg);
}
.page-navigation a:any-link {
  display: block;
  padding: 12px 14px;
  border-radius: var(--control-radius);
  color: var(--body-fg);
  white-space: nowrap;
  text-decoration: none;
}
.page-navigation a:hover {
  background: var(--darkened-bg);
}
.page-navigation a[aria-current] {
  color: var(--link-fg);
  background: var(--selected-bg);
  font-weight: 600;
}

.main > .content {
  min-width: 0;
}
#content {
  padding: 28px 32px;
}
#footer {
  display: none;
}
#content h1 {
  margin-bottom: 24px;
  color: var(--body-fg);
  font-size: 1.5rem;
  font-weight: 600;
  overflow-wrap: anywhere;
}
.back-link {
  display: inline-block;
  margin-bottom: 6px;
  font-weight: 600;
}

.object-tools {
  margin-top: -58px;
}
.object-tools li {
  height: auto;
}
.object-tools a:any-link {
  padding: 11px 16px;
  border-radius: var(--control-radius);
  font-size: 0.875rem;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}
.object-tools a.addlink {
  background-image: none;
}
.object-tools a.historylink {
  color: var(--link-fg);
  background: var(--selected-bg);
}

ul.messagelist {
  margin: 20px 32px 0;
}
ul.messagelist li {
  margin-bottom: 8px;
  padding: 12px 16px 12px 42px;
  border-radius: var(--control-radius);
  background-position: 16px 13px;
  font-size: 0.875rem;
}

body.login {
  min-height: 100vh;
  display: flow-root;
  background: linear-gradient(160deg, #00b4d8, #0077b6 45%, #023e8a);
}
.login #container {
  max-width: calc(100% - 32px);
  min-width: 0;
  width: 28em;
  margin: 12vh auto;
  border: 0;
  border-radius: 24px;
  background: var(--body-bg);
}
.login #header {
  padding: 32px 24px 0;
  background: none;
}
.login #header #site-name a {
  flex-direction: column;
  gap: 4px;
  color: var(--body-fg);
  font-size: 1.375rem;
}
.login #site-name img {
  width: 64px;
  height: 64px;
}
.login #content {
  padding: 20px 28px 28px;
}
.login #content h1 {
  margin-bottom: 8px;
  font-size: 1.125rem;
}
.login .form-row {
  padding: 6px 0;
}
.login .form-row input,
.login .submit-row input {
  box-sizing: border-box;
  width: 100%;
}
.login .submit-row {
  padding: 16px 0 0;
}

@media (max-width: 1024px) {
  #container > .main {
    flex-direction: column;
  }
  .page-navigation {
    display: flex;
    flex: none;
    padding: 8px;
    overflow-x: auto;
    border-bottom: 1px solid var(--hairline-color);
  }
}

@media (max-width: 767px) {
  #header {
    gap: 8px;
  }
  #content {
    padding: 20px 16px;
  }
  .object-tools {
    margin-top: 0;
  }
  ul.messagelist {
    margin-inline: 16px;
  }
}
