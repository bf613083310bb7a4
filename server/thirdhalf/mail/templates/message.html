<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ message.subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      body { background: #000000 !important; }
      .card { background: #161616 !important; color: #ffffff !important; }
      .code { background: #2a2400 !important; }
      .footer, .footer a { color: #a0aab5 !important; }
    }
  </style>
</head>
<body style="margin: 0; padding: 16px; background: #f5f7fa; color: #111111; font: 16px/1.45 Outfit, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
  <div role="main" class="card" style="max-width: 480px; margin: auto; border-radius: 24px; background: #ffffff; overflow: hidden; overflow-wrap: anywhere">
    <p style="margin: 0; padding: 18px 24px; background: #ffcc00; color: #111111; font-size: 18px; font-weight: 700">Third Half</p>
    <div style="padding: 24px">
      <h1 style="margin: 0; font-size: 24px; line-height: 1.2">{{ message.subject }}</h1>
      {% for paragraph in message.paragraphs %}
      <p>{{ paragraph }}</p>
      {% endfor %}
      {% if message.code %}
      <p class="code" style="padding: 16px; border-radius: 12px; background: #fff9d6; font-size: 32px; font-weight: 700; letter-spacing: 6px; text-align: center">{{ message.code }}</p>
      {% endif %}
      {% if message.action_url %}
      <a href="{{ message.action_url }}" style="display: block; margin-top: 24px; padding: 14px; border-radius: 12px; background: #ffcc00; color: #111111; font-weight: 700; text-align: center; text-decoration: none">{{ message.action_label }}</a>
      {% endif %}
      <p class="footer" style="margin: 24px 0 0; color: #5f6368; font-size: 13px">
        Pick a time. Play. Eat together.
        {% if message.unsubscribe_url %}<a href="{{ message.unsubscribe_url }}" style="display: block; padding-top: 8px; color: #5f6368">Stop these emails</a>{% endif %}
      </p>
    </div>
  </div>
</body>
</html>
