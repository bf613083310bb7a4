{% extends "information/layout.html" %}
{% block title %}{{ user.display_name }}{% endblock %}
{% block head %}
<meta property="og:title" content="{{ user.display_name }} on Third Half">
<meta property="og:description" content="Pick a time. Play. Eat together.">
<meta property="og:image" content="{{ settings.public_base_url }}/static/link-preview.png">
{% endblock %}
{% block content %}
<section class="profile">
  <bdi class="profile-initial" aria-hidden="true">{{ user.avatar.initial }}</bdi>
  <h1><bdi>{{ user.display_name }}</bdi></h1>
  <p class="secondary">Add <bdi>{{ user.display_name }}</bdi> to your contacts in Third Half and plan your next game together.</p>
</section>
<a class="button primary" href="thirdhalf://u/{{ user.id }}">Open in app</a>
{% if settings.app_store_url or settings.play_store_url %}
<section>
  <h2>No app yet?</h2>
  <p class="secondary">It's free, with no ads. Install it, then open this link again.</p>
  <div class="button-row">
    {% if settings.app_store_url %}<a class="button" href="{{ settings.app_store_url }}">App Store</a>{% endif %}
    {% if settings.play_store_url %}<a class="button" href="{{ settings.play_store_url }}">Google Play</a>{% endif %}
  </div>
</section>
{% endif %}
{% endblock %}
