.section h2 {
  padding: var(--space-xs) 0 10px;
}
.section ul {
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
}
