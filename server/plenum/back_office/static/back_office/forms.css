/* Fieldsets, inputs, errors and buttons. */
.change-form #content {
  max-width: 1000px;
}
fieldset.module {
  min-width: 0;
  margin-bottom: 20px;
  padding: 8px 24px;
  border-radius: var(--card-radius);
  box-shadow: var(--card-shadow);
}
fieldset.module h2,
fieldset .fieldset-heading {
  padding: 14px 0 4px;
  border: 0;
  color: var(--body-fg);
  background: none;
  font-size: 1.0625rem;
  font-weight: 600;
}
.form-row {
  padding: 14px 2px;
  font-size: 0.875rem;
}
.form-row:last-child {
  border-bottom: 0;
}
.form-row:has(.readonly) {
  padding-block: 6px;
}
form .aligned div.help {
  margin-top: 6px;
  font-size: 0.8125rem;
  line-height: 1.4;
}

input:is([type='text'], [type='email'], [type='tel'], [type='password']),
textarea,
.form-row select {
  box-sizing: border-box;
  min-height: 40px;
  padding: 8px 12px;
  border-radius: var(--control-radius);
  font-size: 0.875rem;
}
.aligned input:is([type='text'], [type='email'], [type='tel'], [type='password']),
.aligned textarea,
.aligned select {
  width: 26rem;
  max-width: 100%;
}
:is(input, textarea, select, button):focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}
input[type='checkbox'] {
  width: 16px;
  height: 16px;
  accent-color: var(--secondary);
}
.related-widget-wrapper {
  align-items: center;
}
/* Saving a template can create a version with another id, which this popup would not select. */
.related-widget-wrapper .change-related {
  display: none;
}

.errornote {
  padding: 12px 16px;
  border: 0;
  border-radius: var(--control-radius);
  background: var(--message-error-bg);
}
ul.errorlist li {
  font-weight: 600;
}

.button,
a.button,
input[type='submit'],
.submit-row input.default,
.submit-row a.deletelink,
.submit-row a.closelink {
  box-sizing: border-box;
  height: auto;
  padding: 12px 20px;
  border-radius: var(--control-radius);
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 1.25;
  text-transform: none;
}
.submit-row {
  padding: 0;
  border: 0;
  background: none;
}
.change-form .submit-row input:not(.default),
::file-selector-button {
  color: var(--link-fg);
  background: var(--selected-bg);
}
::file-selector-button {
  margin-right: 12px;
  padding: 10px 16px;
  border: 0;
  border-radius: var(--control-radius);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

@media (max-width: 767px) {
  fieldset.module {
    padding-inline: 16px;
  }
  .aligned .form-row > div,
  .related-widget-wrapper {
    width: 100%;
  }
}
