{% from "error_messages.html" import email_errors %}
{% from "macros.html" import render_icon %}
{% if view.subscription or view.is_open %}
<details class="panel"{{ " open" if error_code in email_errors else "" }}>
  <summary class="panel-summary">
    {{ render_icon("email-fast-outline") }}
    <span>
      {% if not view.subscription %}
      <b>{{ "Email me any changes" if view.locked_slot else "Email me the final time" }}</b><span class="secondary small">Optional. No account needed.</span>
      {% elif view.subscription.is_confirmed %}
      <b>Email updates are on</b><span class="secondary small">You'll hear about every change.</span>
      {% else %}
      <b>Check your inbox</b><span class="secondary small">Tap the link we sent to turn updates on.</span>
      {% endif %}
    </span>
    {{ render_icon("chevron-right") }}
  </summary>
  {# The stored address is never displayed: the organiser can open any guest's page by personal link. #}
  <form class="stack" method="post" action="/s/{{ view.share_code }}/email">
    <input type="hidden" name="participantId" value="{{ view.guest.id }}">
    {% if view.subscription and error_code not in email_errors %}
    <button class="button">Remove my address</button>
    {% else %}
    <input class="text-field" type="email" name="email" aria-label="Email" placeholder="you@example.com" autocomplete="email" required
      value="{{ rejected_form.email if error_code in email_errors else '' }}">
    {% if error_code in email_errors %}<p class="field-error" role="alert">{{ email_errors[error_code] }}</p>{% endif %}
    <button class="button primary">Email me</button>
    <p class="secondary small">Nobody in the group sees your address.</p>
    {% endif %}
  </form>
</details>
{% endif %}
<details>
  <summary class="link secondary">Delete my response</summary>
  <form method="post" action="/s/{{ view.share_code }}/deletion">
    <input type="hidden" name="participantId" value="{{ view.guest.id }}">
    <p class="secondary small">This removes <bdi>{{ view.guest_name }}</bdi>, with all votes and any email address, from this session.</p>
    <div class="button-row"><button class="button">Yes, delete it</button></div>
  </form>
</details>
