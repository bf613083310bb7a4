{% from "macros.html" import render_avatars, render_icon, render_names, render_time %}
{% from "error_messages.html" import name_errors %}
{% set rejected_vote = rejected_form if rejected_form and rejected_form.slot_ids is defined else none %}
{% set checked_ids = rejected_vote.slot_ids if rejected_vote else view.voted_slot_ids %}
{% set is_declined = rejected_vote.is_declined if rejected_vote else view.guest and view.guest.attendance == "declined" %}
<form id="vote-form" method="post" action="/s/{{ view.share_code }}/slot-votes"
  data-state="{{ 'unsaved' if rejected_vote else 'saved' if checked_ids or is_declined else 'new' }}">
  <label class="caption secondary" for="display-name">Your name</label>
  <div class="name-row">
    <input id="display-name" class="text-field" name="displayName" dir="auto" maxlength="30"
      autocomplete="given-name" enterkeyhint="done" placeholder="What do friends call you?" aria-describedby="feedback"
      value="{{ rejected_vote.display_name if rejected_vote else view.guest_name }}">
    <button class="button primary save-button">Save</button>
    <noscript><style>#vote-form .save-button { display: flex } #multiple-row { display: none }</style></noscript>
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
    {% endif %}
  </div>
  <div id="guests" data-region>
    {% if session.viewer_participant_id %}
    <input type="hidden" name="participantId" value="{{ session.viewer_participant_id }}">
    {% endif %}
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
          <span class="bar"><span class="bar-fill" style="width: {{ [100, 100 * voters|length // (session.max_players or session.participants|length)]|min }}%"></span></span>
          <span class="secondary small voter-names">
            {% if not voters %}No votes yet
            {% elif not session.max_players %}{{ voters|length }} {{ "vote" if voters|length == 1 else "votes" }}
            {% elif voters|length < session.max_players %}{{ voters|length }} of {{ session.max_players }}
            {% else %}<b class="positive">{{ voters|length }} {{ "votes" if voters|length > session.max_players else "of " ~ session.max_players }} · enough to play</b>{% endif %}
            {% if voters and session.viewer_participant_id %} · {{ render_names(voters) }}{% endif %}
          </span>
        </span>
        <span class="check">{{ render_icon("check") }}</span>
      </span>
    </label>
    {% endfor %}
    <p id="deadline" class="secondary small" data-region>
      {%- if session.local_vote_deadline %}Vote by {{ session.local_vote_deadline|format_day }}, {{ render_time(session.local_vote_deadline) }}.{% endif -%}
    </p>
    {% include "zone_note.html" %}
  </div>
  {% if view.future_slots|length > 1 %}
  <label id="multiple-row" class="switch-row">
    I can make more than one
    <input id="multiple-switch" class="switch" type="checkbox" role="switch"{{ " checked" if checked_ids|length > 1 else "" }}>
  </label>
  {% endif %}
  <label class="switch-row choice">
    I can't make any of these
    <input class="visually-hidden" type="checkbox" name="isDeclined" value="true"{{ " checked" if is_declined else "" }}>
    <span class="check">{{ render_icon("check") }}</span>
  </label>
</form>
