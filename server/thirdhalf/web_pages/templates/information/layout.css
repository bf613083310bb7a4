main {
  line-height: 1.45;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.2;
}
section,
form,
ul {
  display: grid;
  gap: 8px;
}
ul {
  padding-left: 20px;
}
b {
  font-weight: 600;
}
a {
  color: var(--accent);
}
form .button {
  margin-top: 8px;
}
.button.destructive {
  border-color: var(--error);
  color: var(--error);
}
.profile {
  justify-items: center;
  padding-top: 32px;
  text-align: center;
}
.profile-initial {
  display: grid;
  place-items: center;
  width: 104px;
  height: 104px;
  border-radius: 50%;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 44px;
  font-weight: 700;
}
