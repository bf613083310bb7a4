nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
}
.pill {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 22px;
  background: var(--inset);
  color: inherit;
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
}
.hero {
  position: relative;
  z-index: 0;
  overflow: hidden;
  padding: 16px 16px 24px;
  border-radius: 0 0 28px 28px;
  background: var(--sport);
  color: #ffffff;
}
.hero + main .empty-state {
  padding-block: 24px;
}
.hero nav {
  margin-bottom: 20px;
}
.hero .pill {
  background: rgb(0 0 0 / 35%);
}
.hero h1 {
  font-size: 2.25rem;
  line-height: 1.15;
  letter-spacing: -0.02em;
}
.hero .long-title {
  margin: 2px 0 6px;
  font-size: 1.75rem;
}
.note {
  width: fit-content;
  margin-top: 10px;
  padding: 8px 12px;
  border-radius: 12px;
  background: rgb(0 0 0 / 25%);
}
.spot {
  display: flex;
  gap: 4px;
}
.court {
  position: absolute;
  z-index: -1;
  top: 16px;
  right: -84px;
  width: 340px;
  fill: none;
  stroke: #ffffff;
  stroke-width: 2.5;
  opacity: 0.2;
  transform: rotate(-16deg);
}
.avatars {
  display: flex;
  flex: none;
  padding-left: 7px;
}
.avatar {
  display: grid;
  place-items: center;
  min-width: 27px;
  height: 27px;
  margin-left: -7px;
  border: 2px solid var(--ring);
  border-radius: 16px;
  color: #111111;
  font-size: 11px;
  font-weight: 700;
  line-height: 1;
}
.avatar.overflow {
  padding: 0 3px;
  background: #e5e7eb;
}
.color-0 {
  background: #ffd9a0;
}
.color-1 {
  background: #b9e3ff;
}
.color-2 {
  background: #c7f0d2;
}
.color-3 {
  background: #e3d4ff;
}
.color-4 {
  background: #ffc9d6;
}
.color-5 {
  background: #fff0a0;
}
.install {
  display: flex;
  gap: 12px;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--inset);
}
.install img {
  flex: none;
}
.install h2 {
  font-size: 1rem;
}
.install .link {
  margin-bottom: -10px;
}
.install b {
  color: var(--text);
  letter-spacing: 0.05em;
}
.credit {
  font-size: 0.6875rem;
  text-align: center;
}
[data-region]:empty {
  display: none;
}
#network-error {
  position: fixed;
  z-index: 2;
  right: 16px;
  bottom: 16px;
  left: 16px;
  max-width: 448px;
  margin: auto;
}
.positive {
  color: var(--success);
}
summary {
  list-style: none;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
[open] > summary > .icon:last-child {
  transform: rotate(90deg);
}
.panel {
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--inset);
}
.panel .text-field {
  background: var(--card);
}
.panel .field-error,
.panel > .button-row {
  margin-top: 0;
}
.panel > details {
  margin: -8px 0;
}
.panel > details[open] {
  margin-bottom: 0;
}
.panel-summary {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: -14px;
  padding: 14px;
}
.panel-summary > span {
  display: grid;
  flex: 1;
}
[open] > .panel-summary {
  margin-bottom: 0;
}
