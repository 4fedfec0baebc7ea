.pill {
  flex: none;
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  width: fit-content;
  max-width: 100%;
  padding: var(--space-xs) 10px;
  border-radius: var(--radius-card);
  font-size: 12px;
  line-height: 16px;
  font-weight: 700;
}
