<div class="rows" data-max-row-count="{{ max_row_count }}">
  <table>
    <thead>
      <tr>
        {% for field in blank_form.visible_fields %}
          <th scope="col" class="rows-{{ field.name }}">{{ field.label }}</th>
        {% endfor %}
        <th scope="col" class="rows-controls"><span class="visually-hidden">Actions</span></th>
      </tr>
    </thead>
    <tbody>
      {% for form in row_forms %}{% include "back_office/rows_widget_row.html" %}{% endfor %}
    </tbody>
  </table>
  <template>{% include "back_office/rows_widget_row.html" with form=blank_form %}</template>
  <button type="button" data-action="add">+ Add a row</button>
</div>
