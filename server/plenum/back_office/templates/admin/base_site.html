{% extends "admin/base_site.html" %}
{% load static %}

{% block dark-mode-vars %}{% endblock %}

{% block responsive %}
  {{ block.super }}
  <link rel="icon" href="{% static 'back_office/logo.svg' %}">
  <link rel="stylesheet" href="{% static 'back_office/theme.css' %}">
  <link rel="stylesheet" href="{% static 'back_office/layout.css' %}">
  <link rel="stylesheet" href="{% static 'back_office/lists.css' %}">
  <link rel="stylesheet" href="{% static 'back_office/forms.css' %}">
  <link rel="stylesheet" href="{% static 'back_office/widgets.css' %}">
{% endblock %}

{% block branding %}
  <div id="site-name">
    <a href="{% url 'admin:index' %}">
      <img src="{% static 'back_office/logo.svg' %}" alt="" width="32" height="32">
      {{ site_header }}
    </a>
  </div>
{% endblock %}

{% block usertools %}
  {% if has_permission %}
    <div id="user-tools">
      <strong>{{ user }}</strong>
      <a href="{% url 'admin:password_change' %}">Change password</a>
      <form id="logout-form" method="post" action="{% url 'admin:logout' %}">
        {% csrf_token %}
        <button type="submit">Log out</button>
      </form>
    </div>
  {% endif %}
{% endblock %}

{% block nav-breadcrumbs %}{% endblock %}

{% block nav-sidebar %}
  {% if pages %}
    <nav class="page-navigation" aria-label="Back office">
      {% url 'admin:index' as index_url %}
      <a href="{{ index_url }}"{% if request.path == index_url %} aria-current="page"{% endif %}>Overview</a>
      {% for page in pages %}
        <a href="{{ page.url }}"{% if page.url in request.path %} aria-current="page"{% endif %}>{{ page.name }}</a>
      {% endfor %}
    </nav>
  {% endif %}
{% endblock %}
