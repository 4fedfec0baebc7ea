.stepper {
  flex: none;
  display: inline-flex;
  align-items: center;
  border-radius: var(--radius-pill);
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  background: var(--color-neutral-tint);
}
.stepper svg {
  width: 18px;
}
