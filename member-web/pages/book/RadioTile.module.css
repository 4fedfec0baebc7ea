.tile,
.tab {
  position: relative;
  display: grid;
  font-size: 14px;
  line-height: 20px;
  font-weight: 600;
  text-align: center;
  white-space: nowrap;
}
.input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border: 0;
  border-radius: var(--radius-control);
  background: none;
  appearance: none;
}
.input:enabled {
  cursor: pointer;
}
.input + span {
  display: grid;
  place-content: center;
  min-height: 44px;
}
.tile > span {
  padding: var(--space-sm) 2px;
  border-radius: var(--radius-control);
  background: var(--color-neutral-tint);
}
.tile :checked + span {
  color: var(--color-on-filled);
  background: var(--color-primary);
}
.tile :disabled + span {
  font-weight: 400;
  color: var(--color-text-muted);
  background: none;
  box-shadow: inset 0 0 0 1px var(--color-divider);
}
.tab {
  flex: auto;
  color: var(--color-text-secondary);
}
.tab .input {
  outline-offset: -2px;
}
.tab :checked + span {
  color: var(--color-primary);
  box-shadow: inset 0 -2px var(--color-primary);
}
