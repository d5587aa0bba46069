{% extends "admin/base_site.html" %}
{% load static %}

{% block responsive %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'data_import/pages.css' %}">
  <script src="{% static 'data_import/forms.js' %}" defer></script>
{% endblock %}

{% block bodyclass %}data-import{% endblock %}

{% block breadcrumbs %}
  <div class="breadcrumbs">
    <a href="{% url 'admin:index' %}">Home</a> &rsaquo;
    {% block current_breadcrumbs %}
      <a href="{% url 'admin:data_import_sheetimport_changelist' %}">Import and export</a>
      &rsaquo; Preview
    {% endblock %}
  </div>
{% endblock %}
