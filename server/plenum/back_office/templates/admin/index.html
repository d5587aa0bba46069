{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}<link rel="stylesheet" href="{% static 'back_office/overview.css' %}">{% endblock %}

{% block content %}
  {% if completed_count < setup_steps|length %}
    <section class="setup">
      <h2>Get ready for your first job</h2>
      <p>{{ completed_count }} of {{ setup_steps|length }} steps done</p>
      <ol>
        {% for step in setup_steps %}
          <li>
            <a href="{{ step.url }}">{{ step.title }}</a>
            {% if step.is_complete %}<span class="badge success">Done</span>{% else %}<span class="badge neutral">To do</span>{% endif %}
          </li>
        {% endfor %}
      </ol>
    </section>
  {% endif %}
  <div class="page-cards">
    {% for page in pages %}
      <a href="{{ page.url }}"><h2>{{ page.name }}</h2><p>{{ page.description }}</p></a>
    {% endfor %}
  </div>
{% endblock %}
