{% from "macros.html" import render_avatars, render_court, render_icon, render_names, render_time %}
{% set slot = view.locked_slot %}
{% set has_second_act = view.restaurant or session.is_restaurant_pending %}
<div id="ticket-heading" data-region>
    <h1>{{ "This game has been played" if session.status == "done" else "Your ticket is ready" if session.status == "finalised" else "The time is locked" }}</h1>
    <p class="secondary">Organised by <bdi>{{ session.organiser_name }}</bdi>. Voting on times has closed.</p>
</div>
{% if view.is_open and slot in view.future_slots %}
{# A new guest types a name here, which a refresh must not replace. #}
<div id="attendance" data-region="{{ '' if view.guest else 'submission' }}">{% include "attendance.html" %}</div>
{% endif %}
<div id="ticket" class="ticket-section" data-region>
  <article class="ticket">
    <section class="act first-act">
      {{ render_court(view.style) }}
      <p class="act-header caption">Act 1 · The game {{ render_icon(view.style.icon) }}</p>
      <h2><bdi>{{ session.sport }}</bdi></h2>
      <dl>
        <div><dt class="caption">Date</dt><dd>{{ slot.local_start|format_day }}</dd></div>
        <div><dt class="caption">Time</dt><dd>{{ render_time(slot.local_start) }} – {{ render_time(slot.local_end) }}</dd></div>
        <div class="wide"><dt class="caption">Spot</dt><dd><bdi>{{ session.spot_name }}</bdi>{% if session.note %} · <bdi>{{ session.note }}</bdi>{% endif %}</dd></div>
      </dl>
      <p class="players small">
        {{ render_avatars(view.players) }}
        <span>{% if session.viewer_participant_id %}{{ render_names(view.players) }}{% else %}{{ view.players|length }} going{% endif %}</span>
      </p>
    </section>
    {% if has_second_act %}
    <section class="act second-act">
      <p class="act-header caption">Act 2 · The table {{ render_icon("silverware-fork-knife") }}</p>
      {% if view.restaurant %}
      <h2><bdi>{{ view.restaurant.name }}</bdi></h2>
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
  <a class="button primary" href="/s/{{ view.share_code }}/event.ics">{{ render_icon("calendar-plus") }}Add to calendar</a>
  {% endif %}
  {% if view.restaurant and view.restaurant.lat is not none %}
  <p class="secondary credit">Places © OpenStreetMap contributors</p>
  {% endif %}
</div>
{% if view.guest and session.status == "restaurant_voting" %}
<div id="restaurants" data-region>{% include "restaurant_vote.html" %}</div>
{% endif %}
