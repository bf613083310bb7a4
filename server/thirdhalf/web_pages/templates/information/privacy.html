{% extends "information/layout.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<section>
  <h1>Privacy policy</h1>
  <p class="secondary">Third Half shows no ads, has no trackers and sells no data. We store what the app needs to work, linked to your account.</p>
</section>
<section>
  <h2>What we store</h2>
  <ul>
    <li><b>Your account:</b> email address, name, photo, weekly goal and when you accepted the terms.</li>
    <li><b>Sign-in:</b> a hash of your password, or the identifier and name that Google or Apple gives us. For Apple, also a token to disconnect your Apple Account when you leave. For each signed-in phone, its notification token and when it was last used.</li>
    <li><b>Sessions:</b> the ones you organise or join, their spots, times and notes, your votes and whether you're playing.</li>
    <li><b>What you post:</b> messages, voice messages, photos, videos, likes and comments. We remove location data from every file.</li>
    <li><b>The rest:</b> your contacts, blocks, reports, notifications and their settings, and which chats you've read or muted.</li>
  </ul>
  <p>The app never reads your address book. It keeps a copy of your sessions and chats on your phone for offline use, and clears it when you sign out. Photos you have viewed and voice messages you have recorded can stay in the app's storage until you uninstall it.</p>
</section>
<section>
  <h2>Your location</h2>
  <p>If you allow it, the app sends your position while you use it, to sort sessions and places by distance. It isn't saved to your account unless you make it the spot of a session. Server logs hold your IP address, but not your searches or position.</p>
</section>
<section>
  <h2>If you answer without the app</h2>
  <p>We store the name you type, your answers and, if you ask for updates, your email address. One cookie recognises your browser, so that you can change or delete your response on the session's page.</p>
</section>
<section>
  <h2>Who sees what</h2>
  <ul>
    <li>Other players never see your email address, contacts, blocks or reports.</li>
    <li>Anyone with your profile link sees your name. In the app they also see your photo and the public sessions you organise.</li>
    <li>The players in a session see each other's names and votes. Its chat and memories are for members with an account.</li>
    <li>Anyone with a session's link, and every user if it's public, sees its sport, spot, times, organiser and the players' initials.</li>
    <li>We look at content when it's reported. Messages aren't end-to-end encrypted.</li>
  </ul>
</section>
<section>
  <h2>Other companies</h2>
  <p>Our hosting and email providers handle data on our behalf. Google or Apple knows that you use Third Half if you sign in with them, and supplies the map of a session's spot.</p>
</section>
<section>
  <h2>Your data, your call</h2>
  <p>We keep your data until you delete it. In Settings you can edit your profile, export your data and delete your account. You can also <a href="/delete-account">delete it without the app</a>. When you do:</p>
  {% include "account_deletion/consequences.html" %}
  <p>Questions? Write to <a href="mailto:{{ settings.support_email }}">{{ settings.support_email }}</a>.</p>
</section>
{% endblock %}
