{% extends "prompt.html" %}
{% from "macros.html" import render_empty_state %}
{% block title %}Link not found{% endblock %}
{% block prompt %}
{% call render_empty_state("link-variant-off", "This link doesn't work") %}
It may have been replaced or used already. Check that you copied all of it, or ask the organiser for a new one.
{% endcall %}
{% endblock %}
