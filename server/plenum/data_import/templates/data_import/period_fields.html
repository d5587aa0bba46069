{% for field in form %}
  <label class="date-field">{{ field.label }} {{ field }}</label>
  {{ field.errors }}
{% endfor %}
