.ticket-section {
  display: grid;
  gap: 16px;
}
.ticket {
  overflow: hidden;
  border-radius: 24px;
}
.act {
  position: relative;
  z-index: 0;
  padding: 22px;
}
.act-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.act-header .icon {
  font-size: 22px;
}
.act h2 {
  line-height: 1.1;
  letter-spacing: -0.02em;
}
.first-act {
  --ring: var(--sport);
  overflow: hidden;
  background: var(--sport);
  color: #ffffff;
}
.first-act .court {
  top: 60px;
  right: -110px;
}
.first-act h2 {
  margin: 24px 0 20px;
  font-size: 2.75rem;
}
.first-act .long-title {
  font-size: 1.75rem;
}
.first-act dl {
  display: flex;
  flex-wrap: wrap;
  gap: 14px 40px;
}
.first-act .wide {
  width: 100%;
}
.first-act dd {
  font-size: 1.125rem;
  font-weight: 700;
}
.players {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  margin-top: 8px;
}
.second-act {
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 500;
  border-top: 3px dashed var(--background);
}
.second-act::before,
.second-act::after {
  position: absolute;
  top: -15px;
  left: -14px;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--background);
  content: '';
}
.second-act::after {
  right: -14px;
  left: auto;
}
.second-act h2 {
  margin: 14px 0 6px;
  font-size: 1.75rem;
}
.second-act .long-title {
  font-size: 1.125rem;
  line-height: 1.3;
}
.second-act a {
  color: inherit;
}
