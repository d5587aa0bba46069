/* The browser's picker and switch ignore the props that colour the native ones. */
select {
  appearance: none;
  padding: 0 24px 0 0;
  border: 0;
  background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 20 20' fill='none' stroke='%234b5563' stroke-width='1.8' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='m4.5 7.5 5.5 5.5 5.5-5.5'/%3E%3C/svg%3E")
    right center / 20px no-repeat;
}
div:has(+ input[role='switch']:checked) {
  background-color: #005a8d !important;
}
