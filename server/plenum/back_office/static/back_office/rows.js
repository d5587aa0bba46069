function addRow(editor) {
  const body = editor.querySelector('tbody');
  if (body.rows.length >= Number(editor.dataset.maxRowCount)) return;
  body.append(editor.querySelector('template').content.cloneNode(true));
  body.lastElementChild.querySelector('input').focus();
}

document.addEventListener('click', (event) => {
  const button = event.target.closest('.rows [data-action]');
  if (!button) return;
  const { action } = button.dataset;
  const row = button.closest('tr');
  if (action === 'add') addRow(button.closest('.rows'));
  if (action === 'remove') row.remove();
  // Moving the sibling instead of the row keeps the focus on the button.
  if (action === 'move-up' && row.previousElementSibling) row.after(row.previousElementSibling);
  if (action === 'move-down' && row.nextElementSibling) row.before(row.nextElementSibling);
});

// Enter goes to the next row, as in a spreadsheet, instead of submitting an unfinished form.
document.addEventListener('keydown', (event) => {
  if (event.key !== 'Enter' || event.isComposing || !event.target.matches('.rows input')) return;
  event.preventDefault();
  const nextRow = event.target.closest('tr').nextElementSibling;
  if (nextRow) nextRow.querySelector('input').focus();
  else addRow(event.target.closest('.rows'));
});
