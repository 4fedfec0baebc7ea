.card,
.listCard {
  display: flex;
  flex-direction: column;
  padding: var(--space-xs) var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
}
.card {
  gap: var(--space-md);
  padding: var(--space-lg);
}
.listCard > * + * {
  border-top: 1px solid var(--color-divider);
}
.row {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  width: 100%;
  min-height: 48px;
  padding: var(--space-md) 0;
}
.row > button {
  justify-content: flex-end;
}
.row:focus-visible {
  border-radius: var(--radius-md);
}
.rowText {
  flex: 1;
  display: grid;
}
.rowTitle {
  font-weight: 600;
}
.rowSubtitle {
  font-size: 14px;
  line-height: 20px;
  color: var(--color-text-secondary);
}
.sectionTitle {
  margin-top: var(--space-xs);
  font-size: 17px;
  line-height: 24px;
}

@media (width < 360px) {
  .row {
    gap: var(--space-sm);
  }
}
