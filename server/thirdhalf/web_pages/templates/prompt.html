{% extends "base.html" %}
{% from "macros.html" import render_brand %}
{% block body %}
<div id="page" data-layout="{% block layout %}prompt{% endblock %}">
  <header class="plain-header">{{ render_brand() }}</header>
  <main>{% block prompt %}{% endblock %}</main>
</div>
{% endblock %}
