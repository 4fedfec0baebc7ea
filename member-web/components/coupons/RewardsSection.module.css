.card {
  display: grid;
  gap: 10px;
  padding: 14px var(--space-lg);
  border-radius: var(--radius-card);
  font-size: 14px;
  line-height: 20px;
  background: var(--color-card);
  box-shadow: var(--shadow-card);
}
.summary {
  display: flex;
  justify-content: space-between;
  gap: var(--space-md);
  font-weight: 500;
}
.summary strong {
  flex: none;
}
.track {
  display: flex;
  height: 8px;
  border-radius: var(--radius-pill);
  background: var(--color-neutral-tint);
}
.track span {
  border-radius: inherit;
  background: var(--color-primary);
}
.callToAction {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  font-weight: 600;
  color: var(--color-primary);
}
.callToAction span {
  flex: 1;
}
