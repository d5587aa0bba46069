{% extends "data_import/base.html" %}

{% block content %}
  <div class="notice notice-error" role="alert">
    <strong>{{ error_row_count|floatformat:"g" }} row{{ error_row_count|pluralize:" needs,s need" }} correcting</strong>
    Nothing has been imported. Correct the sheet, save it and upload it again.
  </div>
  {% include "data_import/ignored_parts.html" %}
  {% include "data_import/table.html" with table=error_table %}
  <section class="panel">
    {% include "data_import/upload_form.html" with label="Upload the corrected sheet" %}
  </section>
{% endblock %}
