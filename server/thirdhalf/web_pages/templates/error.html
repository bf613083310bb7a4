{% extends "prompt.html" %}
{% from "macros.html" import render_empty_state %}
{% set heading = "Too many tries" if error_status == 429 else "We'll be right back" if error_status >= 500 else "That didn't work" %}
{% block title %}{{ heading }}{% endblock %}
{% block layout %}error{% endblock %}
{% block prompt %}
{% call render_empty_state("clock-outline" if error_status == 429 else "alert-circle-outline", heading) %}
  {% if error_status == 429 %}
  Take a short break, and try again in {{ "a minute" if retry_after_minutes <= 1 else retry_after_minutes ~ " minutes" }}.
  {% elif error_status >= 500 %}
  Something went wrong on our side. Try again in a moment.
  {% elif error_status == 413 %}
  That was more text than we can take. Go back, shorten it and try again.
  {% else %}
  Open the link you were sent again, and check that you copied all of it.
  {% endif %}
{% endcall %}
{% if can_reload %}<a class="button primary" href="">Try again</a>{% endif %}
{% endblock %}
