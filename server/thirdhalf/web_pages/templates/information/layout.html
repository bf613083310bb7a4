{% extends "base.html" %}
{% from "macros.html" import render_brand %}
{% block styles %}{% include "information/layout.css" %}{% endblock %}
{% block body %}
<header class="plain-header">{{ render_brand() }}</header>
<main>
  {% block content %}{% endblock %}
</main>
<footer>
  <a class="link" href="/support">Support</a>
  <a class="link" href="/privacy">Privacy</a>
  <a class="link" href="/terms">Terms</a>
</footer>
{% endblock %}
