{% macro render_icon(name) -%}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ icon_paths[name] }}"/></svg>
{%- endmacro %}

{% macro render_brand() -%}
<span class="brand"><img src="/static/mark.svg" alt="" width="28" height="28">Third Half</span>
{%- endmacro %}

{% macro render_court(style) -%}
<svg class="court" viewBox="-20 -20 340 200" aria-hidden="true"><path d="{{ style.court_path }}"/></svg>
{%- endmacro %}

{% macro render_time(wall_time) -%}
<time datetime="{{ wall_time.strftime('%H:%M') }}">{{ wall_time.strftime("%H:%M") }}</time>
{%- endmacro %}

{% macro render_avatars(participants) -%}
{% set visible_count = 4 if participants|length <= 4 else 3 %}
<span class="avatars" aria-hidden="true">
  {% for participant in participants[:visible_count] %}
  <bdi class="avatar color-{{ participant.avatar.color_index }}">{{ participant.avatar.initial }}</bdi>
  {% endfor %}
  {% if participants|length > visible_count %}
  <span class="avatar overflow">+{{ participants|length - visible_count }}</span>
  {% endif %}
</span>
{%- endmacro %}

{% macro render_names(participants) -%}
{% for participant in participants -%}
{% if not loop.first %}{{ " and " if loop.last else ", " }}{% endif %}<bdi>{{ participant.display_name }}</bdi>
{%- endfor %}
{%- endmacro %}

{% macro render_empty_state(icon_name, title, heading_level=1) -%}
<section class="empty-state">
  <span class="empty-icon">{{ render_icon(icon_name) }}</span>
  <h{{ heading_level }}>{{ title }}</h{{ heading_level }}>
  <p class="secondary">{{ caller() }}</p>
</section>
{%- endmacro %}
