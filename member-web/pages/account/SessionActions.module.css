.destructive {
  color: var(--color-error);
}
