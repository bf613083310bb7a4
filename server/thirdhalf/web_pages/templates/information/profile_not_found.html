{% extends "prompt.html" %}
{% from "macros.html" import render_empty_state %}
{% block title %}Profile not found{% endblock %}
{% block prompt %}
{% call render_empty_state("account-question-outline", "This profile isn't available") %}
Check that you copied the whole link. The account may have been deleted.
{% endcall %}
{% endblock %}
