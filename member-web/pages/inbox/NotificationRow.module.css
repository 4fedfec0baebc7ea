.icon {
  display: flex;
  align-self: flex-start;
}
.detail {
  white-space: pre-line;
}
.footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 24px;
  font-size: 12px;
  color: var(--color-text-muted);
}
