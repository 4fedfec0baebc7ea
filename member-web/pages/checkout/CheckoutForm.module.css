.paymentNote {
  margin-top: calc(-1 * var(--space-xs));
  font-size: 12px;
  line-height: 16px;
  color: var(--color-text-secondary);
}
