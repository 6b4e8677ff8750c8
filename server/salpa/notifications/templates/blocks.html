{# One macro for each block class of content.py. Classes are the hooks of the dark theme. #}
{% set CAPTION_STYLE = "color:#5A687D;font-size:13px;line-height:19px;font-weight:500" %}
{% set CELL_STYLE = "padding:10px 0;border-top:1px solid #E1E7EF" %}
{% set PARAGRAPH_STYLES = {
  "body": "",
  "warning": "padding:12px 16px;border-radius:14px;background:#FFF3DC;color:#8F5400",
  "quote": "padding:16px;border-radius:14px;background:#EAF1FF",
  "legal": CAPTION_STYLE,
} %}

{% macro render_lines(text) %}{{ text.splitlines() | join("<br>" | safe) }}{% endmacro %}

{% macro render_title(title) %}
{% if title %}
<h2 style="margin:24px 0 8px;font-size:16px;font-weight:700">{{ title }}</h2>
{% endif %}
{% endmacro %}

{% macro render_caption(caption) %}
{% if caption %}
<div class="caption" style="{{ CAPTION_STYLE }}">{{ caption }}</div>
{% endif %}
{% endmacro %}

{% macro render_paragraph(block) %}
{{ render_title(block.title) }}
<p class="{{ block.variant }}" style="margin:0 0 16px;{{ PARAGRAPH_STYLES[block.variant] }}">{{ render_lines(block.text) }}</p>
{% endmacro %}

{% macro render_highlight(block) %}
<div class="highlight" style="margin:0 0 16px;padding:16px 12px;border-radius:14px;background:#EAF1FF;color:#2158E8;text-align:center">
  {{ render_caption(block.title) }}
  <div style="font-size:30px;line-height:42px;font-weight:800">{{ block.text }}</div>
  {{ render_caption(block.caption) }}
</div>
{% endmacro %}

{% macro render_table(block) %}
{{ render_title(block.title) }}
<table width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 16px">
  {% for row in block.rows %}
  <tr valign="top">
    <th scope="row" align="left" class="cell" style="{{ CELL_STYLE }};font-weight:{{ 700 if row.is_total else 500 }}">
      {{ row.label }}
      {{ render_caption(row.caption) }}
    </th>
    <td align="right" class="cell" style="{{ CELL_STYLE }};padding-left:12px;white-space:nowrap;font-size:{{ 20 if row.is_total else 15 }}px;font-weight:700">{{ row.value }}</td>
  </tr>
  {% endfor %}
</table>
{% endmacro %}

{% macro render_field_list(block) %}
{{ render_title(block.title) }}
<div style="margin:0 0 8px">
  {% for row in block.rows %}
  <div class="cell" style="{{ CELL_STYLE }}">
    {{ render_caption(row.label) }}
    <div style="font-weight:700">{{ render_lines(row.value) }}</div>
    {{ render_caption(row.caption) }}
  </div>
  {% endfor %}
</div>
{% endmacro %}
