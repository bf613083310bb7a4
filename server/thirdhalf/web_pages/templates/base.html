<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta name="referrer" content="no-referrer">
  <meta name="color-scheme" content="light dark">
  <title>{% block title %}{% endblock %} · Third Half</title>
  <link rel="icon" href="/static/mark.svg">
  {% block head %}{% endblock %}
  <style>{% include "base.css" %}{% block styles %}{% endblock %}</style>
</head>
<body>
{% block body %}{% endblock %}
<footer class="small">
  <a class="link secondary" href="/support">Support</a>
  <a class="link secondary" href="/privacy">Privacy</a>
  <a class="link secondary" href="/terms">Terms</a>
</footer>
</body>
</html>
