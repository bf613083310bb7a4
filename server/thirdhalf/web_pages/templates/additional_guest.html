{% from "error_messages.html" import name_errors %}
{% from "macros.html" import render_icon %}
<details class="panel"{{ " open" if error_code in name_errors else "" }}>
  <summary class="panel-summary">
    {{ render_icon("account-question-outline") }}
    <span><b>Answer as someone else</b><span class="secondary small">For a second player on this device.</span></span>
    {{ render_icon("chevron-right") }}
  </summary>
  <form class="stack" method="post" action="/s/{{ view.share_code }}/attendance">
    <input type="hidden" name="nameChange" value="add_guest">
    <input class="text-field" name="displayName" aria-label="Their name" placeholder="Their name" dir="auto" maxlength="30" autocomplete="off" required
      value="{{ rejected_form.display_name if error_code in name_errors else '' }}">
    {% if error_code in name_errors %}<p class="field-error" role="alert">{{ name_errors[error_code] }}</p>{% endif %}
    <button class="button primary" name="attending" value="true">{{ "Join the waitlist" if view.players|length == session.max_players else "They're in" }}</button>
  </form>
</details>
