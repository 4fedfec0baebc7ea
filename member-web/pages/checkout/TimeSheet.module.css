.day {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(80px, 1fr));
  gap: var(--space-sm);
}
.day legend {
  padding: var(--space-xs) 0 var(--space-sm);
  font-weight: 600;
}
.slot {
  min-height: 44px;
  border-radius: var(--radius-control);
  font-size: 14px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  text-align: center;
  background: var(--color-neutral-tint);
}
.slot[aria-pressed='true'] {
  color: var(--color-on-filled);
  background: var(--color-primary);
}

@media (width >= 390px) {
  .day {
    grid-template-columns: repeat(4, 1fr);
  }
}
