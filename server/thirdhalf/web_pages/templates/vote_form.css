.name-row {
  display: flex;
  gap: 8px;
  margin-top: 6px;
}
.save-button {
  flex: none;
}
#feedback .notice {
  margin-top: 12px;
}
.section-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 26px;
  margin: 16px 0 10px;
}
.chip {
  align-items: center;
  gap: 4px;
  padding: 4px 10px;
  border-radius: 16px;
  background: var(--inset);
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}
.saved-chip {
  background: var(--success-fill);
  color: var(--success);
}
.unsaved-chip {
  background: var(--warning-fill);
  color: var(--warning);
}
/* The data-state of the form selects which of these are visible. */
.chip,
.save-button {
  display: none;
}
[data-state='saved'] .saved-chip,
[data-state='saving'] .saving-chip,
[data-state='unsaved'] :is(.unsaved-chip, .save-button) {
  display: flex;
}
.choices {
  display: grid;
  gap: 10px;
}
.choice {
  position: relative;
  cursor: pointer;
  touch-action: manipulation;
}
.choice > input {
  z-index: 1;
  width: 100%;
  height: 100%;
  cursor: pointer;
}
.choice-card {
  --ring: var(--card);
  display: flex;
  align-items: center;
  gap: 14px;
  min-height: 78px;
  padding: 8px 14px 10px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--ring);
  transition: transform 0.1s;
}
.choice:active .choice-card {
  transform: scale(0.985);
}
:checked + .choice-card,
[aria-pressed='true'] {
  --ring: var(--selected);
  border-color: var(--primary);
}
:focus-visible + .choice-card {
  outline: 2px solid var(--text);
}
.date {
  display: grid;
  flex: none;
  min-width: 36px;
  font-size: 0.6875rem;
  line-height: 1.15;
  text-align: center;
}
.date b {
  font-size: 1.5rem;
  line-height: 1;
}
.choice-body {
  display: grid;
  flex: 1;
  gap: 4px;
}
.choice-title {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  min-height: 27px;
  font-weight: 600;
}
.voter-names {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.bar,
.bar-fill {
  display: block;
  height: 6px;
  border-radius: 3px;
  background: var(--border);
}
.bar-fill {
  background: var(--primary);
}
.check {
  display: grid;
  flex: none;
  place-items: center;
  width: 26px;
  height: 26px;
  border: 1.5px solid var(--control);
  border-radius: 50%;
  color: transparent;
  font-size: 14px;
}
:checked + .check,
:checked + .choice-card .check,
[aria-pressed='true'] .check {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}
.switch-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  margin-top: 8px;
  font-weight: 500;
  cursor: pointer;
}
.switch {
  flex: none;
  width: 50px;
  height: 30px;
  padding: 3px;
  border-radius: 15px;
  appearance: none;
  background: var(--control);
  cursor: pointer;
}
.switch::before {
  display: block;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: #ffffff;
  content: '';
  transition: transform 0.15s;
}
.switch:checked {
  background: var(--primary);
}
.switch:checked::before {
  background: var(--on-primary);
  transform: translateX(20px);
}
button.choice-card {
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
}
.switch-row .check {
  margin-right: 12px;
}
