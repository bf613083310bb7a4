{% extends "base.html" %}
{% from "macros.html" import render_brand %}
{% block styles %}{% include "information/layout.css" %}{% endblock %}
{% block body %}
<header class="plain-header">{{ render_brand() }}</header>
<main>
  {% block content %}{% endblock %}
</main>
{% endblock %}
