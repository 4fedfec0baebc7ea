.form {
  display: grid;
  gap: var(--space-md);
}
.message,
.consent {
  font-size: 14px;
  line-height: 20px;
  color: var(--color-text-secondary);
}
.consent {
  display: flex;
  gap: var(--space-md);
  min-height: 44px;
  cursor: pointer;
}
