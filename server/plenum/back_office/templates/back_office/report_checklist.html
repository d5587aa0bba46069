{% spaceless %}
<table class="report-results">
  {% for entry in report.checklist %}
    <tr>
      <th scope="row">{{ entry.label }}</th>
      <td>
        {% if entry.result == "ok" %}<span class="badge success">OK</span>
        {% elif entry.result == "attention" %}<span class="badge warning">Attention</span>
        {% elif entry.result == "failed" %}<span class="badge danger">Failed</span>
        {% else %}<span class="badge neutral">Not applicable</span>
        {% endif %}
      </td>
      <td>{{ entry.comment }}</td>
    </tr>
  {% endfor %}
</table>
{% endspaceless %}
