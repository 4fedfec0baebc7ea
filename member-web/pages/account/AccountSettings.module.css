.switchRow {
  cursor: pointer;
}
.switch {
  flex: none;
  width: 44px;
  height: 26px;
  margin: 0;
  border-radius: var(--radius-pill);
  appearance: none;
  cursor: inherit;
  background: radial-gradient(circle, var(--color-on-header) 9.5px, transparent 10.5px) left / 26px 26px no-repeat
    var(--color-input-border);
  transition: background 0.15s;
}
.switch:checked {
  background-color: var(--color-primary);
  background-position: right;
}

@media (forced-colors: active) {
  .switch {
    appearance: auto;
  }
}
