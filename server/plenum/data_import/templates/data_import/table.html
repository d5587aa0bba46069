<section class="panel">
  <h2>{{ table.title }} <span class="count">{{ table.rows|length|floatformat:"g" }}</span></h2>
  <div class="table-scroll" tabindex="0" role="region" aria-label="{{ table.title }}">
    <table>
      <thead>
        <tr>{% for header in table.headers %}<th scope="col">{{ header }}</th>{% endfor %}</tr>
      </thead>
      <tbody>
        {% for row in table.rows|slice:max_table_rows %}
          <tr>{% for value in row %}<td>{{ value|default:"—" }}</td>{% endfor %}</tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
  {% if table.rows|length > max_table_rows %}
    <p class="panel-row">Only the first {{ max_table_rows|floatformat:"g" }} are listed.</p>
  {% endif %}
</section>
