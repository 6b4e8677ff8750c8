{# Mail clients support little CSS: the layout uses tables and inline styles. #}
{% import "blocks.html" as blocks %}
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
      .caption, .legal { color: #A3B0C4 !important; }
      .highlight, .quote { background: #1B2B50 !important; }
      .highlight { color: #86A9FF !important; }
      .warning { background: #382A10 !important; color: #F5C169 !important; }
    }
  </style>
</head>
<body class="page" style="margin:0;background:#F7F9FB">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:584px;padding:16px 10px;font-family:'Plus Jakarta Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;font-size:15px;line-height:23px;overflow-wrap:anywhere">
    <tr>
      <td style="padding:20px;border-radius:20px 20px 0 0;background:#2158E8;color:#FFFFFF">
        <div style="font-size:30px;line-height:32px;font-weight:800;letter-spacing:-1px">salpa</div>
        {% if content.header %}
        <div style="margin-top:16px;font-size:16px;font-weight:700">{{ content.header.title }}</div>
        <div style="font-size:13px;line-height:19px">{{ blocks.render_lines(content.header.text) }}</div>
        {% endif %}
      </td>
    </tr>
    <tr>
      <td class="card" style="padding:24px 20px 8px;border:1px solid #E1E7EF;border-top:0;border-radius:0 0 20px 20px;background:#FFFFFF;color:#1C2534">
        <h1 style="margin:0 0 12px;font-size:24px;line-height:30px;font-weight:800;letter-spacing:-0.4px">{{ content.heading }}</h1>
        {% for block in content.blocks %}
        {{ blocks["render_" ~ block.kind](block) }}
        {% endfor %}
      </td>
    </tr>
    <tr>
      <td style="padding:20px;text-align:center">{{ blocks.render_caption(footer) }}</td>
    </tr>
  </table>
</body>
</html>
