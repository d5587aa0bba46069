{% extends "data_import/base.html" %}

{% block content %}
  {% if not has_products %}
    {% url "admin:products_product_add" as add_product_url %}
    <div class="notice notice-warning">
      <strong>Add your products first</strong>
      Each machine in the sheet needs a model that is listed under Products.
      <a href="{{ add_product_url }}">Add a product</a>
    </div>
  {% endif %}

  <section class="panel">
    <h2>Import customers and machines</h2>
    <div class="panel-row">
      <div>
        <h3>1. Prepare one sheet</h3>
        <p>One row for each machine, with its customer, site and contact. Fill in the template, or give your own sheet the same headings.</p>
      </div>
      <a class="action" href="{% url 'admin:data_import_template' %}">Download template</a>
    </div>
    {% include "data_import/upload_form.html" with label="2. Upload it" %}
    <details>
      <summary>What each column holds</summary>
      <table>
        <tbody>
          {% for column in columns %}
            <tr><th scope="row">{{ column.header }}</th><td>{{ column.help_text }}</td></tr>
          {% endfor %}
        </tbody>
      </table>
    </details>
  </section>

  <section class="panel">
    <h2>Export to Excel</h2>
    <div class="panel-row">
      <div>
        <h3>Equipment</h3>
        <p>Every machine with its customer, site and first contact. You can edit this file and import it again.</p>
      </div>
      <a class="action" href="{% url 'admin:data_import_equipment' %}">Export equipment</a>
    </div>
    <form class="panel-row" action="{% url 'admin:data_import_reports' %}">
      <div>
        <h3>Service reports</h3>
        <p>By day of submission. Leave the dates empty for all.</p>
      </div>
      {% include "data_import/period_fields.html" with form=reports_form %}
      <button class="action">Export reports</button>
    </form>
    <form class="panel-row" action="{% url 'admin:data_import_enquiries' %}">
      <div>
        <h3>Enquiries</h3>
        <p>By day of creation. Leave the dates empty for all.</p>
      </div>
      {% include "data_import/period_fields.html" with form=enquiries_form %}
      <button class="action">Export enquiries</button>
    </form>
  </section>

  {% if recent_imports %}
    <section class="panel">
      <h2>Recent imports</h2>
      <div class="table-scroll" tabindex="0" role="region" aria-label="Recent imports">
        <table>
          <thead>
            <tr>
              <th scope="col">Imported</th>
              <th scope="col">File</th>
              <th scope="col">Uploaded by</th>
              <th scope="col">Result</th>
            </tr>
          </thead>
          <tbody>
            {% for sheet_import in recent_imports %}
              <tr>
                <td class="nowrap">{{ sheet_import.applied_at|date:"j M Y, H:i" }}</td>
                <td>{{ sheet_import.file_name }}</td>
                <td>{{ sheet_import.uploaded_by }}</td>
                <td>{{ sheet_import.summary }}</td>
              </tr>
            {% endfor %}
          </tbody>
        </table>
      </div>
    </section>
  {% endif %}
{% endblock %}
