{% extends "admin/base_site.html" %}

{% block content %}
  <p class="empty-state">The link may be out of date. <a href="{% url 'admin:index' %}">Go to the overview</a></p>
{% endblock %}
