{% extends "base.html" %}
{% from "macros.html" import render_brand, render_court, render_empty_state, render_icon %}
{% from "error_messages.html" import page_errors %}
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
  data-layout="{{ session.status }} {{ view.displayed_slots|map(attribute='id')|join(' ') }}
    {%- if view.locked_slot %} {{ session.viewer_participant_id }} {{ view.locked_slot in view.future_slots }}{% endif %}">
  {% set has_ticket = view.locked_slot and session.status != "cancelled" %}
  <header class="{{ 'plain-header' if has_ticket else 'hero' }}">
    <nav>
      {{ render_brand() }}
      <a id="app-link" class="pill" href="{{ view.app_url }}">Open in app</a>
    </nav>
    {% if not has_ticket %}
    {{ render_court(view.style) }}
    <div id="summary" data-region>
      <p><bdi>{{ session.organiser_name }}</bdi> {{ "invited" if session.status == "cancelled" else "invites" }} you to</p>
      <h1{% if session.sport|length > 15 %} class="long-title"{% endif %}><bdi>{{ session.sport }}</bdi></h1>
      <p class="spot">{{ render_icon("map-marker") }}<bdi>{{ session.spot_name }}</bdi></p>
      {% if session.note %}<p class="note small"><bdi>{{ session.note }}</bdi></p>{% endif %}
    </div>
    {% endif %}
  </header>
  <main>
    <div id="page-error" role="alert" data-region="submission">
      {%- if error_code in page_errors %}<p class="notice">{{ page_errors[error_code] }}</p>{% endif -%}
    </div>
    <p id="network-error" class="notice" role="alert" hidden>We couldn't save your answer. Check your connection and try again.</p>
    <div id="next-session" data-region>
      {%- if view.next_share_code %}<a class="button primary" href="/s/{{ view.next_share_code }}">{{ render_icon("calendar-refresh") }}Vote on the next game</a>{% endif -%}
    </div>
    {% if session.status == "cancelled" %}
      {% call render_empty_state("calendar-remove", "This session was cancelled", heading_level=2) %}
      Ask <bdi>{{ session.organiser_name }}</bdi> about the next one.
      {% endcall %}
    {% elif has_ticket %}
      {% include "ticket.html" %}
    {% elif view.future_slots %}
      {% include "vote_form.html" %}
    {% else %}
      {% call render_empty_state("clock-outline", "These times have passed", heading_level=2) %}
      New ones will show up here when <bdi>{{ session.organiser_name }}</bdi> offers them.
      {% endcall %}
    {% endif %}
    <div id="other-guests" data-region>
      {%- for guest in view.own_guests if guest.id != session.viewer_participant_id %}
      <a class="link" href="/s/{{ view.share_code }}?participantId={{ guest.id }}"><span>Answer as <bdi>{{ guest.guest_name }}</bdi></span></a>
      {% endfor -%}
    </div>
    <div id="guest-tools" data-region="submission">
      {%- if view.guest %}{% include "guest_tools.html" %}{% endif -%}
    </div>
    {% include "install_invitation.html" %}
  </main>
</div>
<script type="module">{{ page_script }}</script>
{% endblock %}
