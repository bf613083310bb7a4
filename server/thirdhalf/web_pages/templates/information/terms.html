{% extends "information/layout.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<section>
  <h1>Terms of use</h1>
  <p class="secondary">Third Half helps people agree on a time to play and a place to eat. You accept these terms when you set up your profile or answer a session link.</p>
</section>
<section>
  <h2>Your account</h2>
  <p>You must be at least 16. Use a name that your friends know you by, keep your password to yourself, and don't pretend to be someone else. You can <a href="/delete-account">delete your account</a> at any time.</p>
</section>
<section>
  <h2>Fair play</h2>
  <p>We have no tolerance for abusive behaviour or objectionable content. Don't post or send:</p>
  <ul>
    <li>harassment, threats or hate;</li>
    <li>sexual or violent content, or anything that exploits or endangers children;</li>
    <li>spam, scams or advertising;</li>
    <li>other people's private details, or pictures they don't want shared;</li>
    <li>anything illegal, or that you have no right to share.</li>
  </ul>
  <p>You can report content and block people in the app. We remove content that breaks these rules and can suspend the account behind it. To dispute a decision, <a href="/support">contact support</a>.</p>
</section>
<section>
  <h2>Your content</h2>
  <p>Your messages, photos and videos stay yours. You allow us to store them, convert them for playback and show them to the people you share them with, and nothing else.</p>
</section>
<section>
  <h2>Sessions and restaurants</h2>
  <p>Sessions are organised by players, not by us. We don't check who people are, and we don't book courts or tables. You take part at your own risk. Place details and opening hours come from open data and can be out of date.</p>
</section>
<section>
  <h2>The service</h2>
  <p>Third Half is free and provided as it is. It can change or be unavailable at times. Nothing here limits the rights that the law gives you.</p>
</section>
{% endblock %}
