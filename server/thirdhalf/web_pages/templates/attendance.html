{% from "error_messages.html" import name_errors %}
{% from "macros.html" import render_icon %}
{% set attendance = view.guest.attendance if view.guest else "unanswered" %}
<form class="panel stack" method="post" action="/s/{{ view.share_code }}/attendance">
  <div>
    <h2>
      {% if attendance == "confirmed" %}You're playing, <bdi>{{ view.guest_name }}</bdi>
      {% elif attendance == "waitlisted" %}You're number {{ view.guest.waitlist_position }} on the waitlist
      {% elif attendance == "declined" %}You can't make it
      {% else %}Can you make it?{% endif %}
    </h2>
    {% if attendance == "waitlisted" %}<p class="secondary small">You move up by yourself when someone drops out.</p>{% endif %}
  </div>
  {% if view.guest %}
  <input type="hidden" name="displayName" value="{{ view.guest_name }}">
  {% else %}
  <input class="text-field" name="displayName" aria-label="Your name" placeholder="Your name" dir="auto" maxlength="30" autocomplete="given-name" required
    value="{{ rejected_form.display_name if error_code in name_errors else view.guest_name }}">
  {% if error_code in name_errors %}<p class="field-error" role="alert">{{ name_errors[error_code] }}</p>{% endif %}
  {% endif %}
  {% if attendance in ["confirmed", "waitlisted"] %}
  <details>
    <summary class="link">I can't make it</summary>
    <p class="secondary small">Your place goes to the next person.</p>
    <div class="button-row"><button class="button" name="attending" value="false">Yes, give up my place</button></div>
  </details>
  {% else %}
  <div class="button-row">
    {% if attendance == "unanswered" and view.guest %}<button class="button" name="attending" value="false">I can't make it</button>{% endif %}
    <button class="button primary" name="attending" value="true">{{ "Join the waitlist" if view.players|length == session.max_players else "I'm in" }}</button>
  </div>
  {% endif %}
</form>
