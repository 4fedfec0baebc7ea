.row {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: 48px;
  padding: var(--space-sm) 0;
  cursor: pointer;
}
.row + .row {
  border-top: 1px solid var(--color-divider);
}
.row:has(:disabled) {
  color: var(--color-text-muted);
  cursor: default;
}
.text {
  flex: 1;
  display: grid;
}
.row:has(:checked) .label {
  font-weight: 600;
}
.detail {
  font-size: 14px;
  line-height: 20px;
  font-variant-numeric: tabular-nums;
  color: var(--color-text-secondary);
}
