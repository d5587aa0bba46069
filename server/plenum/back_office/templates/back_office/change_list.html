{% extends "admin/change_list.html" %}

{% block result_list %}
  {% if cl.result_count %}
    {{ block.super }}
  {% elif cl.query or cl.has_active_filters %}
    <p class="empty-state">Nothing matches. <a href="?">Clear the search and filters</a></p>
  {% else %}
    <p class="empty-state">{{ cl.model_admin.empty_message }}</p>
  {% endif %}
{% endblock %}

{% block pagination %}{% if cl.result_count %}{{ block.super }}{% endif %}{% endblock %}
