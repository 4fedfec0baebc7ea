.birthday {
  display: grid;
  grid-template-columns: 3fr 2fr;
  gap: var(--space-sm);
}
.birthday legend {
  margin-bottom: 6px;
  font-size: 14px;
  line-height: 20px;
  font-weight: 600;
}
.select {
  position: relative;
}
.select svg {
  position: absolute;
  top: 13px;
  right: 10px;
  pointer-events: none;
}
.select select {
  width: 100%;
  height: 48px;
  padding: 0 36px 0 14px;
  appearance: none;
  outline-offset: -1px;
  border: 1px solid var(--color-input-border);
  border-radius: var(--radius-control);
  background: var(--color-card);
}
.hint {
  font-size: 14px;
  line-height: 20px;
  color: var(--color-text-secondary);
}
