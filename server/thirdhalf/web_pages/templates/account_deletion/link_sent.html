{% extends "information/layout.html" %}
{% block title %}Check your email{% endblock %}
{% block content %}
<section>
  <h1>Check your email</h1>
  <p class="secondary">If that address has a Third Half account, a link is on its way. It works for one hour. If nothing arrives, <a href="/support">contact support</a>.</p>
</section>
<a class="button" href="/delete-account">Use another address</a>
{% endblock %}
