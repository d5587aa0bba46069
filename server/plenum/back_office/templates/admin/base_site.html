{% extends "admin/base_site.html" %}
{% load static %}

{% block dark-mode-vars %}{% endblock %}

{% block responsive %}
  {{ block.super }}
  <link rel="icon" href="{% static 'back_office/logo.svg' %}">
  <link rel="stylesheet" href="{% static 'back_office/theme.css' %}">
{% endblock %}

{% block branding %}
  <div id="site-name">
    <a href="{% url 'admin:index' %}">
      <img src="{% static 'back_office/logo.svg' %}" alt="" width="36" height="36">
      {{ site_header }}
    </a>
  </div>
{% endblock %}
