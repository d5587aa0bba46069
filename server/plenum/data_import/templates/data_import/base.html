{% extends "admin/base_site.html" %}
{% load static %}

{% block responsive %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'data_import/pages.css' %}">
  <script src="{% static 'data_import/forms.js' %}" defer></script>
{% endblock %}

{% block bodyclass %}data-import{% endblock %}
