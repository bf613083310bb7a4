{% extends "information/layout.html" %}
{% block title %}Help and support{% endblock %}
{% block content %}
<section>
  <h1>Help and support</h1>
  <p class="secondary">Stuck, or found something wrong? Write to {{ settings.support_email }} and tell us what happened.</p>
</section>
<a class="button primary" href="mailto:{{ settings.support_email }}">Email us</a>
<section>
  <h2>Do my friends need the app?</h2>
  <p>No. They can vote from your session's link in any browser. Chat and memories need the app.</p>
</section>
<section>
  <h2>Someone is bothering me</h2>
  <p>Open their profile and use the menu at the top to block or report them. You can also report a message, memory, comment or session from its own menu. They aren't told. If you're in danger, call your local emergency number.</p>
</section>
<section>
  <h2>I can't sign in</h2>
  <p>Reset your password from the sign-in screen and we'll email you a code. If you signed up with Google or Apple, use the same button again.</p>
</section>
<section>
  <h2>A place is missing or wrong</h2>
  <p>Places come from <a href="https://www.openstreetmap.org/fixthemap">OpenStreetMap</a>, which anyone can correct. You can always move the pin and name the spot yourself, or add a restaurant by name.</p>
</section>
<section>
  <h2>I want my data, or I want to leave</h2>
  <p>Open Profile, then Settings, and choose “Export my data” or “Delete account”. You can also <a href="/delete-account">delete your account here</a>.</p>
</section>
{% endblock %}
