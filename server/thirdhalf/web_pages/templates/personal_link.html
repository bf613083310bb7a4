{% extends "prompt.html" %}
{% from "macros.html" import render_icon %}
{% block title %}Your personal link{% endblock %}
{% block prompt %}
<section class="empty-state">
  <span class="empty-icon">{{ render_icon("account-question-outline") }}</span>
  <h1>Are you <bdi>{{ guest.guest_name }}</bdi>?</h1>
  <p class="secondary">This link lets you answer in that name for <bdi>{{ session.sport }}</bdi> at <bdi>{{ session.spot_name }}</bdi>. It works once. If it isn't yours, close this page.</p>
</section>
<form class="stack" method="post"><button class="button primary">Yes, that's me</button></form>
{% endblock %}
