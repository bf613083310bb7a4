{% extends "information/layout.html" %}
{% block title %}Profile not found{% endblock %}
{% block content %}
<section>
  <h1>This profile isn't available</h1>
  <p class="secondary">Check that you copied the whole link. The account may have been deleted.</p>
</section>
{% endblock %}
