.lines {
  display: grid;
  gap: 10px;
  padding-bottom: var(--space-md);
  border-bottom: 1px solid var(--color-divider);
  font-variant-numeric: tabular-nums;
}
.lines li {
  display: flex;
  align-items: baseline;
  gap: 10px;
}
.lines small {
  font-size: 14px;
  line-height: 20px;
  color: var(--color-text-secondary);
}
.lineText {
  flex: 1;
  display: grid;
}
