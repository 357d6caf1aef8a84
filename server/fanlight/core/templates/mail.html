<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin:0;padding:24px 12px;background:#F1F5F9;font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif;color:#0F172A">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px">
      <tr>
        <td style="padding:20px 28px;background:#070C18;border-radius:14px 14px 0 0;color:#FFFFFF;font-size:20px;font-weight:800">
          {% include "mark.svg" %}<span style="vertical-align:middle">Fanlight</span>
        </td>
      </tr>
      <tr>
        <td style="padding:28px;background:#FFFFFF;border-radius:0 0 14px 14px;font-size:15px;line-height:23px;word-break:break-word">
          <h1 style="margin:0 0 16px;font-size:21px;line-height:28px">{{ content.heading or content.subject }}</h1>
          {% if content.code %}
          <p style="margin:0 0 16px;padding:16px;background:#ECFDF5;border-radius:12px;text-align:center;font-size:32px;line-height:40px;font-weight:800;letter-spacing:8px">{{ content.code }}</p>
          {% endif %}
          {% for paragraph in content.paragraphs %}
          <p style="margin:0 0 12px;white-space:pre-line">{{ paragraph }}</p>
          {% endfor %}
          {% if action_url %}
          <p style="margin:24px 0 0"><a href="{{ action_url }}" style="display:inline-block;padding:13px 24px;background:#10B981;border-radius:12px;color:#042F2E;font-weight:700;text-decoration:none">{{ content.action_label }}</a></p>
          {% endif %}
        </td>
      </tr>
      <tr>
        <td style="padding:16px;text-align:center;font-size:12px;color:#475569">Sent by Fanlight</td>
      </tr>
    </table>
  </body>
</html>
