<aside id="install" class="install" data-region>
  <img src="/static/mark.svg" alt="" width="44" height="44">
  <div>
    <h2>Get the Third Half app</h2>
    <p class="secondary small">Keep your tickets and organise your own games. Free, with no ads.
      {%- if view.is_open and view.guest %} Once it's installed, come back and tap “Open in app” to keep your answer.
      {%- elif view.is_open %} Join this one with code <b>{{ view.share_code }}</b>.{% endif %}</p>
    {% if settings.app_store_url %}<a class="link" href="{{ settings.app_store_url }}">App Store</a>{% endif %}
    {% if settings.play_store_url %}<a class="link" href="{{ settings.play_store_url }}">Google Play</a>{% endif %}
  </div>
</aside>
