.modes {
  display: flex;
  gap: var(--space-sm);
}
.modes label {
  position: relative;
  flex: 1;
  display: grid;
  align-content: start;
  justify-items: center;
  gap: 2px;
  padding: 10px var(--space-xs);
  border: 2px solid var(--color-divider);
  border-radius: var(--radius-control);
  font-size: 14px;
  line-height: 20px;
  font-weight: 600;
  text-align: center;
  background: var(--color-card);
  transition:
    border-color 0.15s,
    background-color 0.15s;
}
.modes label:has(:checked, :enabled:active) {
  border-color: var(--color-primary);
  color: var(--color-primary);
  background: var(--color-primary-tint);
}
.modes input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border: 0;
  border-radius: inherit;
  background: none;
  appearance: none;
  cursor: pointer;
  outline-offset: 4px;
}
