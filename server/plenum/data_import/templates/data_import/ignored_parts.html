{% if ignored_headers or skipped_rows %}
  <div class="notice notice-warning">
    <strong>Part of the sheet is left out</strong>
    {% if ignored_headers %}
      <div>Columns whose heading isn’t in the template: {{ ignored_headers|join:", " }}</div>
    {% endif %}
    {% if skipped_rows %}
      <div>Rows with totals or repeated headings: {{ skipped_rows }}</div>
    {% endif %}
  </div>
{% endif %}
