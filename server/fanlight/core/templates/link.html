<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>Open in Fanlight</title>
    <style>
      body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #070C18; color: #94A3B8; font: 16px/24px Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; }
      main { max-width: 360px; padding: 24px; text-align: center; }
      svg { width: 110px; height: 65px; margin: 0 !important; }
      h1 { margin: 24px 0 8px; color: #FFFFFF; font-size: 24px; line-height: 30px; }
      h2 { margin: 32px 0 4px; color: #FFFFFF; font-size: 16px; }
      p { margin: 0; }
      a { display: block; margin-top: 12px; padding: 13px; border: 1px solid #64748B; border-radius: 14px; color: #FFFFFF; font-weight: 700; text-decoration: none; }
      a.primary { margin-top: 24px; border-color: #10B981; background: #10B981; color: #042F2E; }
    </style>
  </head>
  <body>
    <main>
      {% include "mark.svg" %}
      <h1>{{ "You’re invited to Fanlight" if is_invite else "This opens in Fanlight" }}</h1>
      <p>Fanlight is the phone app in which agents, landlords, tenants and suppliers look after a rented home.</p>
      <a class="primary" href="{{ app_url }}">Open the app</a>
      <h2>Don’t have it yet?</h2>
      <p>Install Fanlight on your phone, then open the link in your email again on that phone.{% if is_invite %} An invite works once, for 7 days.{% endif %}</p>
      {% if config.ios_app_url %}<a href="{{ config.ios_app_url }}">Get it for iPhone</a>{% endif %}
      {% if config.android_app_url %}<a href="{{ config.android_app_url }}">Get it for Android</a>{% endif %}
    </main>
  </body>
</html>
