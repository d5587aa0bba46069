<tr>
  {% for field in form.visible_fields %}<td>{{ field }}{{ field.errors }}</td>{% endfor %}
  <td class="rows-controls">
    {% for field in form.hidden_fields %}{{ field }}{% endfor %}
    <button type="button" data-action="move-up" aria-label="Move up" title="Move up">↑</button>
    <button type="button" data-action="move-down" aria-label="Move down" title="Move down">↓</button>
    <button type="button" data-action="remove" aria-label="Remove" title="Remove">×</button>
  </td>
</tr>
