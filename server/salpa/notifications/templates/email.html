{# Mail clients support little CSS: the layout uses tables and inline styles. #}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ content.subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #0C1220 !important; }
      .card { background: #161F31 !important; color: #F1F5FB !important; }
      .card, .cell { border-color: #28344B !important; }
      .secondary { color: #A3B0C4 !important; }
      .highlight { background: #1B2B50 !important; color: #86A9FF !important; }
    }
  </style>
</head>
<body class="page" style="margin:0;background:#F7F9FB">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:584px;padding:24px 12px;font-family:'Plus Jakarta Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;font-size:15px;line-height:23px;overflow-wrap:anywhere">
    <tr>
      <td style="padding:22px 24px 24px;border-radius:20px 20px 0 0;background:#2158E8;color:#FFFFFF;font-size:30px;line-height:32px;font-weight:800;letter-spacing:-1px">salpa</td>
    </tr>
    <tr>
      <td class="card" style="padding:28px 24px 12px;border:1px solid #E1E7EF;border-top:0;border-radius:0 0 20px 20px;background:#FFFFFF;color:#1C2534">
        <h1 style="margin:0 0 16px;font-size:24px;line-height:30px;font-weight:800;letter-spacing:-0.4px">{{ content.heading }}</h1>
        {% for block in content.blocks %}
        {% if block.title %}
        <h2 style="margin:24px 0 8px;font-size:16px;font-weight:700">{{ block.title }}</h2>
        {% endif %}
        {% if block.kind == "paragraph" %}
        <p style="margin:0 0 16px">{{ block.text.splitlines() | join("<br>" | safe) }}</p>
        {% elif block.kind == "highlight" %}
        <p class="highlight" style="margin:0 0 16px;padding:20px 12px;border-radius:14px;background:#EAF1FF;color:#2158E8;font-size:30px;line-height:36px;font-weight:800;letter-spacing:2px;text-align:center">{{ block.text }}</p>
        {% else %}
        <table width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 16px">
          {% for row in block.rows %}
          <tr valign="top" {% if row.is_total %}style="font-size:18px"{% endif %}>
            {% if row.is_total %}
            <th scope="row" align="left" class="cell" style="padding:10px 12px 10px 0;overflow-wrap:normal;border-top:1px solid #E1E7EF">{{ row.label }}</th>
            {% else %}
            <th scope="row" align="left" class="cell secondary" style="padding:10px 12px 10px 0;overflow-wrap:normal;border-top:1px solid #E1E7EF;color:#5A687D;font-weight:500">{{ row.label }}</th>
            {% endif %}
            <td align="right" class="cell" style="min-width:112px;padding:10px 0;border-top:1px solid #E1E7EF;font-weight:700">{{ row.value }}</td>
          </tr>
          {% endfor %}
        </table>
        {% endif %}
        {% endfor %}
      </td>
    </tr>
    <tr>
      <td class="secondary" style="padding:20px 24px;color:#5A687D;font-size:13px;line-height:19px;text-align:center">{{ footer }}</td>
    </tr>
  </table>
</body>
</html>
