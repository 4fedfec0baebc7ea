.form {
  display: grid;
  gap: var(--space-md);
}
.form:empty {
  display: none;
}
