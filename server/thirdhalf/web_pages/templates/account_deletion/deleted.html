{% extends "prompt.html" %}
{% from "macros.html" import render_empty_state %}
{% block title %}Account deleted{% endblock %}
{% block prompt %}
{% call render_empty_state("check", "Your account is deleted") %}
You've been signed out everywhere. Thanks for playing.
{% endcall %}
{% endblock %}
