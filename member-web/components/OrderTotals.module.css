.totals {
  display: grid;
  gap: var(--space-sm);
  font-size: 14px;
  line-height: 20px;
}
.totals > div {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--space-md);
}
.totals dt {
  color: var(--color-text-secondary);
}
.totals dd {
  flex: none;
  font-variant-numeric: tabular-nums;
}
.discount dd {
  font-weight: 700;
  color: var(--color-primary);
}
.total:not(:first-child) {
  padding-top: var(--space-sm);
  border-top: 1px solid var(--color-divider);
}
.total {
  font-weight: 700;
  line-height: 28px;
}
.total dt {
  font-size: 17px;
  color: var(--color-text);
}
.total dd {
  font-size: 20px;
  color: var(--color-primary);
}
