{% extends "information/layout.html" %}
{% block title %}Account deleted{% endblock %}
{% block content %}
<section>
  <h1>Your account is deleted</h1>
  <p class="secondary">You've been signed out everywhere. Thanks for playing.</p>
</section>
{% endblock %}
