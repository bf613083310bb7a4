{% extends "information/layout.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
{% if is_link_invalid is defined %}
<p class="notice" role="alert">That link has expired or was already used. You can ask for a new one.</p>
{% endif %}
<section>
  <h1>Delete your account</h1>
  <p class="secondary">We'll email you a link to confirm. Nothing is deleted until you do.</p>
</section>
{% include "account_deletion/consequences.html" %}
<form method="post" action="/delete-account">
  <label class="caption secondary" for="email">Email</label>
  <input class="text-field" id="email" name="email" type="email" autocomplete="email" required aria-describedby="email-hint" value="{{ rejected_email | default('') }}">
  {% if rejected_email is defined %}
  <p class="field-error" role="alert">Enter an email address, like name@example.com.</p>
  {% endif %}
  <p class="secondary small" id="email-hint">If you sign in with Google or Apple, use that account's address. If you chose “Hide My Email”, use the address listed under Sign in with Apple in your Apple Account.</p>
  <button class="button primary">Email me the link</button>
</form>
{% endblock %}
