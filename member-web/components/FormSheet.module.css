.form {
  display: grid;
  gap: var(--space-md);
}
.message {
  color: var(--color-text-secondary);
}
