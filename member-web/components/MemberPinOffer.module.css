.buttons {
  display: flex;
  gap: var(--space-sm);
  padding-bottom: var(--space-md);
}
.buttons > button {
  flex: auto;
  min-height: 44px;
}
