{% extends "base.html" %}
{% from "macros.html" import render_brand, render_court, render_empty_state, render_icon %}
{% block title %}{{ view.title }}{% endblock %}
{% block head %}
  <meta name="theme-color" content="{{ view.style.color }}">
  <meta name="description" content="{{ view.preview_description }}">
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="Third Half">
  <meta property="og:title" content="{{ view.title }}">
  <meta property="og:description" content="{{ view.preview_description }}">
  <meta property="og:url" content="{{ view.share_url }}">
  <meta property="og:image" content="{{ settings.public_base_url }}/static/link-preview.png">
  <meta name="twitter:card" content="summary">
{% endblock %}
{% block styles %}{% include "session.css" %}{% include "vote_form.css" %}{% include "ticket.css" %}{% endblock %}
{% block body %}
{# The script replaces each changed data-region, or the whole page when data-layout differs. #}
<div id="page" style="--sport: {{ view.style.color }}"
  data-url="/s/{{ view.share_code }}{% if session.viewer_participant_id %}?participantId={{ session.viewer_participant_id }}{% endif %}"
  data-layout="{{ session.status }} {{ view.displayed_slots|map(attribute='id')|join(' ') }}">
  {% set has_ticket = view.locked_slot and session.status != "cancelled" %}
  <header class="{{ 'plain-header' if has_ticket else 'hero' }}">
    <nav>
      {{ render_brand() }}
      <a class="pill" href="thirdhalf://s/{{ view.share_code }}">Open in app</a>
    </nav>
    {% if not has_ticket %}
    {{ render_court(view.style) }}
    <div id="summary" data-region>
      <p><bdi>{{ session.organiser_name }}</bdi> {{ "invited" if session.status == "cancelled" else "invites" }} you to</p>
      <h1><bdi>{{ session.sport }}</bdi></h1>
      <p class="spot">{{ render_icon("map-marker") }}<bdi>{{ session.spot_name }}</bdi></p>
    </div>
    {% endif %}
  </header>
  <main>
    {% if error_code and session.status != "voting" %}
    <p class="notice" role="alert">Voting has closed, so that tap wasn't counted.</p>
    {% endif %}
    {% if session.status == "cancelled" %}
      {% call render_empty_state("calendar-remove", "This session was cancelled") %}
      Ask <bdi>{{ session.organiser_name }}</bdi> about the next one.
      {% endcall %}
    {% elif has_ticket %}
      {% include "ticket.html" %}
    {% elif view.future_slots %}
      {% include "vote_form.html" %}
    {% else %}
      {% call render_empty_state("clock-outline", "These times have passed") %}
      New ones will show up here when <bdi>{{ session.organiser_name }}</bdi> offers them.
      {% endcall %}
    {% endif %}
    {% include "install_invitation.html" %}
  </main>
</div>
<script type="module">{{ page_script }}</script>
{% endblock %}
