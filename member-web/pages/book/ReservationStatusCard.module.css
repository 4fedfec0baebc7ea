.card {
  overflow: hidden;
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
}
.status {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
  font-size: 14px;
  line-height: 20px;
}
.status strong {
  display: block;
  font-size: 17px;
  line-height: 24px;
}
.details {
  display: grid;
  gap: var(--space-xs);
  padding: var(--space-lg);
}
.details h2 {
  font-size: 17px;
  line-height: 24px;
  font-weight: 600;
}
.details h2::first-letter {
  text-transform: uppercase;
}
.time {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: var(--space-md);
  font-size: 32px;
  line-height: 40px;
  font-weight: 700;
}
.time span {
  font-size: 17px;
  line-height: 24px;
  font-weight: 600;
  color: var(--color-text-secondary);
}
.address {
  font-size: 14px;
  line-height: 20px;
  color: var(--color-text-secondary);
}
.note {
  margin-top: var(--space-sm);
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-md);
  font-size: 14px;
  background: var(--color-inset);
}
.actions {
  display: flex;
  border-top: 1px solid var(--color-divider);
}
.actions > * {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: 48px;
  font-size: 14px;
  font-weight: 600;
  color: var(--color-primary);
  outline-offset: -4px;
}
.actions button {
  border-left: 1px solid var(--color-divider);
  color: var(--color-error);
}
