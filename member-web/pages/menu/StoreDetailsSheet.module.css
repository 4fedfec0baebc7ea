.openingHours {
  display: grid;
  gap: 10px;
  font-size: 14px;
  line-height: 20px;
}
.openingHours > div {
  display: flex;
  justify-content: space-between;
  gap: var(--space-md);
}
.openingHours dt {
  color: var(--color-text-secondary);
}
.openingHours dd {
  font-variant-numeric: tabular-nums;
  text-align: end;
  white-space: pre-line;
}
