.setup,
.page-cards a {
  padding: 20px 24px;
  border-radius: var(--card-radius);
  background: var(--body-bg);
  box-shadow: var(--card-shadow);
}
.setup {
  margin-bottom: 24px;
}
.setup h2,
.page-cards h2 {
  margin: 0 0 6px;
  padding: 0;
  font-size: 1.0625rem;
}
.setup p,
.page-cards p {
  margin: 0;
  padding: 0;
  color: var(--body-quiet-color);
  line-height: 1.5;
}
.setup ol {
  margin: 12px 0 0;
  padding: 0;
  counter-reset: step;
}
.setup li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 0;
  border-top: 1px solid var(--hairline-color);
  font-size: 0.875rem;
  font-weight: 600;
}
.setup li::before {
  flex: 0 0 28px;
  border-radius: 50%;
  color: var(--link-fg);
  background: var(--selected-bg);
  line-height: 28px;
  text-align: center;
  content: counter(step);
  counter-increment: step;
}
.setup li a {
  flex: 1;
}
.page-cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(230px, 1fr));
  gap: 16px;
}
.page-cards a:hover,
.page-cards a:focus {
  box-shadow: 0 0 0 2px var(--primary);
  text-decoration: none;
}
