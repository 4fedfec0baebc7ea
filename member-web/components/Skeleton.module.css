.row {
  display: grid;
  grid-template: 16px 12px 20px / 1fr 72px;
  gap: var(--space-md) var(--space-xxxl);
  padding: var(--space-lg) 0;
  animation: pulse 0.8s alternate infinite;
}
.row span {
  border-radius: var(--radius-md);
  background: var(--color-neutral-tint);
}
.row span:first-child {
  grid-area: 1 / 2 / span 3;
}
.row span:last-child {
  width: 60%;
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
