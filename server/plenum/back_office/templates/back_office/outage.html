{% extends "admin/base_site.html" %}

{% block title %}Not available | Plenum{% endblock %}
{% block content_title %}<h1>Plenum isn't available right now</h1>{% endblock %}

{% block content %}
  <p class="empty-state">Reload this page in a minute.</p>
{% endblock %}
