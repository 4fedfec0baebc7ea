.field {
  display: grid;
  gap: 6px;
}
.field label {
  font-size: 14px;
  line-height: 20px;
  font-weight: 600;
}
.field input {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--color-input-border);
  border-radius: var(--radius-control);
  background: var(--color-card);
  outline-offset: -1px;
}
.field input::placeholder {
  color: var(--color-text-muted);
}
.field input[aria-invalid] {
  border-color: var(--color-error);
  outline-color: var(--color-error);
}
.error {
  font-size: 14px;
  line-height: 20px;
  color: var(--color-error);
}
