<div class="image-input">
  {% if widget.is_initial %}<img src="{% url 'image' widget.value.name %}" alt="Current picture">{% endif %}
  <div>
    <input type="file" name="{{ widget.name }}"{% include "django/forms/widgets/attrs.html" %}>
    <div class="size-error" role="alert" hidden>Pictures must be 15 MB or less.</div>
    {% if widget.is_initial %}
      <label><input type="checkbox" name="{{ widget.checkbox_name }}"> Remove the picture</label>
    {% endif %}
  </div>
</div>
