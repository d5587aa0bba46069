{% extends "admin/change_list.html" %}

{% block search %}
  <form class="list-search" role="search">
    <input type="text" name="q" value="{{ cl.query }}" placeholder="{{ cl.search_help_text }}" aria-label="{{ cl.search_help_text }}">
    {% for name, value in cl.params.items %}
      {% if name != "q" %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endif %}
    {% endfor %}
    <button class="button">Search</button>
  </form>
{% endblock %}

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
