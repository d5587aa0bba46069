<form class="panel-row" method="post" enctype="multipart/form-data" action="{% url 'admin:data_import_sheetimport_changelist' %}">
  <div>
    <h3><label for="{{ upload_form.file.id_for_label }}">{{ label }}</label></h3>
    <p>XLSX or CSV, up to 20,000 rows and 10 MB. Nothing is saved until you confirm the preview.</p>
  </div>
  {% csrf_token %}
  {{ upload_form.file }}
  {{ upload_form.file.errors }}
  <button class="action action-primary" data-busy-label="Checking…">Preview import</button>
</form>
