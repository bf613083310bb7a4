{% extends "prompt.html" %}
{% from "macros.html" import render_empty_state %}
{% block title %}Session emails{% endblock %}
{% block prompt %}
  {% if state == "subscribed" %}
  {% call render_empty_state("email-fast-outline", "Stop session emails?") %}
  We only email you when you've missed an invitation, a free place or a change of plan. You'll still find these in the app.
  {% endcall %}
  <form class="stack" method="post"><button class="button primary">Stop these emails</button></form>
  {% elif state == "unsubscribed" %}
  {% call render_empty_state("check", "Session emails are off") %}
  To get them again, open Settings in the app, then Notifications.
  {% endcall %}
  {% else %}
  {% call render_empty_state("link-variant-off", "This link doesn't work") %}
  You can also turn emails off in the app: open Settings, then Notifications.
  {% endcall %}
  {% endif %}
{% endblock %}
