// Rejects an oversized file before it is uploaded. The server applies the same limit.
for (const input of document.querySelectorAll('input[data-max-bytes]')) {
  input.addEventListener('change', () => {
    const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
    input.setCustomValidity(isTooLarge ? input.dataset.tooLargeMessage : '');
    input.reportValidity();
  });
}

for (const button of document.querySelectorAll('button[data-busy-label]')) {
  const idleLabel = button.textContent;
  button.form.addEventListener('submit', () => {
    button.disabled = true;
    button.textContent = button.dataset.busyLabel;
  });
  // The back-forward cache restores the page with its button still disabled.
  window.addEventListener('pageshow', () => {
    button.disabled = false;
    button.textContent = idleLabel;
  });
}
