<p id="zone-note" class="secondary small" data-offsets='{{ view.utc_offsets_minutes|tojson }}'>Times are in {{ session.time_zone_label }}.</p>
