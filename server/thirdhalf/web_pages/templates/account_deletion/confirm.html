{% extends "information/layout.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<section>
  <h1>Delete your account?</h1>
  <p class="secondary">This deletes the account {% if user.display_name %}“<bdi>{{ user.display_name }}</bdi>” {% endif %}of <b>{{ user.email }}</b>. It can't be undone.</p>
</section>
{% include "account_deletion/consequences.html" %}
<form method="post" action="/delete-account/confirm">
  <input type="hidden" name="token" value="{{ token }}">
  <label class="caption secondary" for="confirmation">Type DELETE to confirm</label>
  <input class="text-field" id="confirmation" name="confirmation" autocapitalize="characters" autocomplete="off" spellcheck="false" required>
  {% if is_rejected %}
  <p class="field-error" role="alert">Type DELETE in capital letters.</p>
  {% endif %}
  <button class="button destructive">Delete my account</button>
</form>
{% endblock %}
