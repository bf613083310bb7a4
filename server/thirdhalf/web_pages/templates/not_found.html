{% extends "base.html" %}
{% from "macros.html" import render_brand, render_empty_state %}
{% block title %}Link not found{% endblock %}
{% block body %}
<div id="page" data-layout="not-found">
  <header class="plain-header"><h1>{{ render_brand() }}</h1></header>
  <main>
    {% call render_empty_state("link-variant-off", "This link doesn't work") %}
    Check that you copied all of it, or ask the organiser for a new one.
    {% endcall %}
  </main>
</div>
{% endblock %}
