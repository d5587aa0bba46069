{% extends "data_import/base.html" %}

{% block content %}
  {% if has_effects %}
    <div class="notice">
      <strong>{{ row_count|floatformat:"g" }} row{{ row_count|pluralize }} checked, with no problems</strong>
      Nothing is saved until you confirm.
    </div>
    <dl class="record-counts">
      {% for count in record_counts %}
        <div class="panel">
          <dt>{{ count.plural_noun|capfirst }}</dt>
          <dd><strong>{{ count.new_count|floatformat:"g" }}</strong> new</dd>
          <dd>{{ count.changed_count|floatformat:"g" }} changed</dd>
        </div>
      {% endfor %}
    </dl>
  {% else %}
    <div class="notice">
      <strong>Nothing to import</strong>
      The sheet’s {{ row_count|floatformat:"g" }} row{{ row_count|pluralize }} would add or change nothing.
    </div>
  {% endif %}

  {% include "data_import/ignored_parts.html" %}
  {% for table in tables %}
    {% if table.rows %}{% include "data_import/table.html" %}{% endif %}
  {% endfor %}

  {% url "admin:data_import_sheetimport_changelist" as overview_url %}
  {% if has_effects %}
    <form class="panel confirm-bar" method="post">
      {% csrf_token %}
      <input type="hidden" name="plan_digest" value="{{ plan_digest }}">
      <button class="action action-primary" data-busy-label="Importing…">Confirm import</button>
      <a class="action" href="{{ overview_url }}">Cancel</a>
    </form>
  {% else %}
    <a class="action" href="{{ overview_url }}">Back to import and export</a>
  {% endif %}
{% endblock %}
