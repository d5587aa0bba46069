// The server refuses an oversized request as a whole, which would discard the form's other values.
document.addEventListener('change', ({ target: input }) => {
  if (!input.matches('.image-input [type="file"]')) return;
  const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
  input.closest('.image-input').querySelector('.size-error').hidden = !isTooLarge;
  if (isTooLarge) input.value = '';
});
