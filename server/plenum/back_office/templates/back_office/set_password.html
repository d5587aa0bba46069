{% extends "admin/login.html" %}

{% block content %}
  {% if validlink %}
    <h1>{{ title }}</h1>
    <form method="post">
      {% csrf_token %}
      <input hidden autocomplete="username" value="{{ form.user.get_username }}">
      <p>For {{ form.user.get_username }}. Use 12 characters or more.</p>
      {% for field in form %}
        <div class="form-row">{{ field.label_tag }} {{ field }} {{ field.errors }}</div>
      {% endfor %}
      <div class="submit-row"><input type="submit" value="Save and log in"></div>
    </form>
  {% else %}
    <h1>This link has expired</h1>
    <p>A link works once, for three days. Ask an administrator to send your invitation again, or <a href="{% url 'admin:login' %}">log in</a>.</p>
  {% endif %}
{% endblock %}
