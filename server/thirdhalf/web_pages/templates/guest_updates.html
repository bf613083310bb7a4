{% extends "prompt.html" %}
{% from "macros.html" import render_empty_state %}
{% block title %}Email updates{% endblock %}
{% block prompt %}
{% if not subscription %}
  {% call render_empty_state("check", "Email updates are off") %}Your address has been deleted from this session.{% endcall %}
{% elif action == "stop" %}
  {% call render_empty_state("email-fast-outline", "Stop email updates?") %}You won't hear about changes to this session. Your answer stays.{% endcall %}
  <form class="stack" method="post"><button class="button primary">Stop the emails</button></form>
{% elif subscription.is_confirmed %}
  {% call render_empty_state("check", "Email updates are on") %}We'll write when the time is locked or anything changes.{% endcall %}
{% else %}
  {% call render_empty_state("email-fast-outline", "Get updates by email?") %}We'll send the final time and any changes to {{ subscription.email }}.{% endcall %}
  <form class="stack" method="post"><button class="button primary">Confirm updates</button></form>
{% endif %}
{% endblock %}
