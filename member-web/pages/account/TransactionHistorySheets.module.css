.list > li + li {
  border-top: 1px solid var(--color-divider);
}
.amount {
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.amount[data-credit='true'] {
  color: var(--color-primary);
}
