{% spaceless %}
<table class="report-results">
  {% for reading in report.parameters %}
    <tr>
      <th scope="row">{{ reading.label }}</th>
      <td>{{ reading.value|stringformat:".10g" }} {{ reading.unit }}</td>
      <td>{% if reading.out_of_range %}<span class="badge warning">Out of range</span>{% endif %}</td>
    </tr>
  {% endfor %}
</table>
{% endspaceless %}
