{% from "macros.html" import render_avatars, render_court, render_icon, render_names, render_time %}
{% set slot = view.locked_slot %}
{% set can_answer = view.is_open and slot in view.future_slots %}
{% set is_playing = view.guest in view.players %}
{% set has_second_act = view.restaurant or session.is_restaurant_pending %}
<div id="ticket-heading" data-region>
  <h1>
    {%- if session.status == "done" %}This game has been played
    {%- elif session.status != "finalised" %}The time is locked
    {%- else %}{{ "Your ticket is ready" if is_playing else "The plan is set" }}{% endif -%}
  </h1>
  <p class="secondary">Organised by <bdi>{{ session.organiser_name }}</bdi>.{{ " Voting on times has closed." if view.is_open else "" }}</p>
</div>
{% if can_answer %}
{# A new guest types a name here, which a refresh must not replace. #}
<div id="attendance" data-region="{{ '' if view.guest else 'submission' }}">{% include "attendance.html" %}</div>
{% endif %}
<div id="ticket" class="ticket-section" data-region>
  <article class="ticket">
    <section class="act first-act">
      {{ render_court(view.style) }}
      <p class="act-header caption">Act 1 · The game {{ render_icon(view.style.icon) }}</p>
      <h2{% if session.sport|length > 10 %} class="long-title"{% endif %}><bdi>{{ session.sport }}</bdi></h2>
      <dl>
        <div><dt class="caption">Date</dt><dd>{{ slot.local_start|format_day }}</dd></div>
        <div><dt class="caption">Time</dt><dd>{{ render_time(slot.local_start) }} – {{ render_time(slot.local_end) }}</dd></div>
        <div class="wide"><dt class="caption">Spot</dt><dd><bdi>{{ session.spot_name }}</bdi></dd></div>
      </dl>
      {% if session.note %}<p class="note small"><bdi>{{ session.note }}</bdi></p>{% endif %}
      {% if view.guest and view.players|length > 4 %}
      <details class="small">
        <summary class="players">{{ render_avatars(view.players) }}{{ view.players|length }} going{{ render_icon("chevron-right") }}</summary>
        <p>{{ render_names(view.players) }}</p>
      </details>
      {% else %}
      <p class="players small">
        {{ render_avatars(view.players) }}
        <span>{% if view.guest and view.players %}{{ render_names(view.players) }}{% else %}{{ view.players|length }} going{% endif %}</span>
      </p>
      {% endif %}
    </section>
    {% if has_second_act %}
    <section class="act second-act">
      <p class="act-header caption">Act 2 · The table {{ render_icon("silverware-fork-knife") }}</p>
      {% if view.restaurant %}
      <h2{% if view.restaurant.name|length > 30 %} class="long-title"{% endif %}><bdi>{{ view.restaurant.name }}</bdi></h2>
      <p>
        {% if view.restaurant.address %}<bdi>{{ view.restaurant.address }}</bdi> · {% endif %}
        {% if view.restaurant.walking_minutes %}{{ view.restaurant.walking_minutes }} min walk · {% endif %}
        from {{ render_time(slot.local_end) }}
      </p>
      {% else %}
      <h2>Still voting</h2>
      <p>{% if view.guest and session.status == "restaurant_voting" %}<a href="#restaurants">Pick your favourite below.</a>{% else %}The restaurant shows up here once it's picked.{% endif %}</p>
      {% endif %}
    </section>
    {% endif %}
  </article>
  {% include "zone_note.html" %}
  {% if session.status != "done" %}
  <a class="button{{ ' primary' if is_playing else '' }}" href="/s/{{ view.share_code }}/event.ics">{{ render_icon("calendar-plus") }}Add to calendar</a>
  {% endif %}
  {% if view.restaurant and view.restaurant.lat is not none %}
  <p class="secondary credit">Places © OpenStreetMap contributors</p>
  {% endif %}
</div>
{% if view.guest and session.status == "restaurant_voting" %}
<div id="restaurants" data-region>{% include "restaurant_vote.html" %}</div>
{% endif %}
{% if view.guest and can_answer %}
<div id="additional-guest" data-region="submission">{% include "additional_guest.html" %}</div>
{% endif %}
