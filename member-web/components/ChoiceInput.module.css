.input {
  flex: none;
  display: grid;
  place-content: center;
  width: 22px;
  height: 22px;
  margin: 0;
  border: 2px solid var(--color-input-border);
  border-radius: var(--radius-sm);
  appearance: none;
  cursor: inherit;
}
.input[type='radio'] {
  border-radius: 50%;
}
.input:disabled {
  opacity: 0.4;
}
.input[aria-invalid='true'] {
  border-color: var(--color-error);
}
.input:checked {
  border-color: var(--color-primary);
}
.input[type='radio']:checked::before {
  content: '';
  border: 6px solid var(--color-primary);
  border-radius: 50%;
}
.input[type='checkbox']:checked {
  background: var(--color-primary);
}
.input[type='checkbox']:checked::before {
  content: '';
  width: 7px;
  height: 13px;
  margin-top: -3px;
  border: solid var(--color-on-filled);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}
