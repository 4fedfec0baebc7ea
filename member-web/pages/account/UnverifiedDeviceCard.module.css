.title {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  font-size: 17px;
  line-height: 24px;
}
.message {
  font-size: 14px;
  line-height: 20px;
  color: var(--color-text-secondary);
}
