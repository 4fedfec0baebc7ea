.emptyState {
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  padding: var(--space-xxxl) var(--space-xl) var(--space-xxl);
  text-align: center;
}
.emptyState > p {
  margin-bottom: var(--space-sm);
  font-size: 14px;
  line-height: 20px;
  color: var(--color-text-secondary);
}
.circle {
  display: grid;
  place-items: center;
  width: 88px;
  height: 88px;
  margin-bottom: var(--space-sm);
  border-radius: 50%;
}
