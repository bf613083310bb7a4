{% from "macros.html" import render_avatars, render_icon, render_time %}
<form class="choices" method="post" action="/s/{{ view.share_code }}/restaurant-vote">
  <h2>Where shall we eat?</h2>
  <input type="hidden" name="participantId" value="{{ view.guest.id }}">
  {% for option in session.restaurant_options %}
  {% set is_chosen = view.guest.id in option.voter_ids %}
  <button id="option-{{ option.id }}" class="choice-card" name="optionId" value="{{ '' if is_chosen else option.id }}" aria-pressed="{{ is_chosen|lower }}">
    <span class="choice-body">
      <b><bdi>{{ option.name }}</bdi></b>
      <span class="secondary small">
        {{ [option.cuisine, option.walking_minutes and option.walking_minutes ~ " min walk"]|select|join(" · ") or option.address or "Added by the organiser" }}<br>
        {% if option.local_closing_time %}<span class="positive">Open until {{ render_time(option.local_closing_time) }}</span>
        {% elif option.has_listed_hours %}<span class="positive">Open 24 hours</span>
        {% else %}Hours not listed{% endif %}
        <span class="visually-hidden">Votes: {{ option.vote_count }}</span>
      </span>
    </span>
    {{ render_avatars(view.list_participants(option.voter_ids)) }}
    <span class="check">{{ render_icon("check") }}</span>
  </button>
  {% endfor %}
  <p class="secondary credit">Places © OpenStreetMap contributors</p>
</form>
