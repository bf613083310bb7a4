{% from "macros.html" import render_avatars, render_icon, render_names, render_time %}
{% set checked_ids = rejected_form.slot_ids if rejected_form else view.voted_slot_ids %}
{% set name_errors = {
  "name_required": "Add your name, so the group knows who voted.",
  "name_too_long": "Use 30 characters or fewer.",
  "name_taken": "Someone here already has that name. Add an initial, or if it was you, ask the organiser for your personal link.",
} %}
<form id="vote-form" method="post" action="/s/{{ view.share_code }}/slot-votes"
  data-state="{{ 'unsaved' if error_code else 'saved' if session.viewer_participant_id else 'new' }}">
  <label class="caption secondary" for="display-name">Your name</label>
  <div class="name-row">
    <input id="display-name" class="text-field" name="displayName" dir="auto" maxlength="30"
      autocomplete="given-name" enterkeyhint="done" placeholder="What do friends call you?" aria-describedby="feedback"
      value="{{ rejected_form.display_name if rejected_form else view.guest_name }}">
    <button class="button primary save-button">Save</button>
    <noscript><style>#vote-form .save-button { display: flex } #vote-form .switch-row { display: none }</style></noscript>
  </div>
  <div id="feedback" role="alert" data-region="submission">
    {% if error_code == "name_change_unclear" %}
    <div class="notice">
      <p>Rename <bdi>{{ view.guest_name }}</bdi>, or answer as someone else?</p>
      <div class="button-row">
        <button class="button" name="nameChange" value="rename"><span>Rename <bdi>{{ view.guest_name }}</bdi></span></button>
        <button class="button primary" name="nameChange" value="add_guest">Someone else</button>
      </div>
    </div>
    {% elif error_code in name_errors %}
    <p class="field-error">{{ name_errors[error_code] }}</p>
    {% elif error_code == "slot_required" %}
    <p class="field-error">Now tap a time that works for you.</p>
    {% elif error_code %}
    <p class="field-error">The times have changed. Pick yours again.</p>
    {% endif %}
  </div>
  <p class="field-error network-error" role="alert">We couldn't save your vote. Check your connection and tap Save.</p>
  <div id="guests" data-region>
    {% if session.viewer_participant_id %}
    <input type="hidden" name="participantId" value="{{ session.viewer_participant_id }}">
    {% endif %}
    {% for guest in view.own_guests if guest.id != session.viewer_participant_id %}
    <a class="link" href="/s/{{ view.share_code }}?participantId={{ guest.id }}"><span>Answer as <bdi>{{ guest.guest_name }}</bdi></span></a>
    {% endfor %}
  </div>

  <div class="section-header">
    <h2 id="slots-title">Tap a time to vote</h2>
    <span role="status">
      <span class="chip saved-chip">{{ render_icon("check") }}Saved</span>
      <span class="chip saving-chip">Saving…</span>
      <span class="chip unsaved-chip">{{ render_icon("alert-circle-outline") }}Not saved</span>
    </span>
  </div>
  <div class="choices" role="group" aria-labelledby="slots-title">
    {% for slot in view.future_slots %}
    {% set voters = view.list_participants(slot.voter_ids) %}
    <label class="choice">
      <input class="visually-hidden" type="checkbox" name="slotIds" value="{{ slot.id }}"{{ " checked" if slot.id in checked_ids else "" }}>
      <span class="choice-card">
        <span class="visually-hidden">{{ slot.local_start|format_day }},</span>
        <span class="date" aria-hidden="true">
          <span class="caption secondary">{{ slot.local_start.strftime("%a") }}</span>
          <b>{{ slot.local_start.day }}</b>
          <span class="secondary">{{ slot.local_start.strftime("%b") }}</span>
        </span>
        <span id="slot-{{ slot.id }}" class="choice-body" data-region>
          <span class="choice-title">
            <span>{{ render_time(slot.local_start) }} – {{ render_time(slot.local_end) }}</span>
            {{ render_avatars(voters) }}
          </span>
          <span class="bar"><span class="bar-fill" style="width: {{ 100 * voters|length // session.participants|length }}%"></span></span>
          <span class="secondary small voter-names">
            {{ "No votes yet" if not voters else "1 vote" if voters|length == 1 else voters|length ~ " votes" }}
            {% if voters and session.viewer_participant_id %} · {{ render_names(voters) }}{% endif %}
          </span>
        </span>
        <span class="check">{{ render_icon("check") }}</span>
      </span>
    </label>
    {% endfor %}
    {% include "zone_note.html" %}
  </div>
  {% if view.future_slots|length > 1 %}
  <label class="switch-row">
    I can make more than one
    <input id="multiple-switch" class="switch" type="checkbox" role="switch"{{ " checked" if checked_ids|length > 1 else "" }}>
  </label>
  {% endif %}
</form>
