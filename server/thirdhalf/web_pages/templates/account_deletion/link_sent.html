{% extends "prompt.html" %}
{% from "macros.html" import render_empty_state %}
{% block title %}Check your email{% endblock %}
{% block prompt %}
{% call render_empty_state("email-fast-outline", "Check your email") %}
If that address has a Third Half account, a link is on its way. It works for one hour. If nothing arrives, contact support.
{% endcall %}
<a class="button" href="/delete-account">Use another address</a>
{% endblock %}
