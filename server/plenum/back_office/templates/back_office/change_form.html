{% extends "admin/change_form.html" %}
{% load admin_urls %}

{% block pretitle %}
  {% if not is_singleton and not is_popup %}
    {% url opts|admin_urlname:'changelist' as changelist_url %}
    <a class="back-link" href="{% add_preserved_filters changelist_url %}">‹ {{ opts.verbose_name_plural|capfirst }}</a>
  {% endif %}
{% endblock %}

{% block content_title %}<h1>{% firstof subtitle title %}</h1>{% endblock %}
{% block content_subtitle %}{% endblock %}

{# The history lists only changes that were made in the back office. #}
{% block object-tools %}{% if has_change_permission %}{{ block.super }}{% endif %}{% endblock %}
