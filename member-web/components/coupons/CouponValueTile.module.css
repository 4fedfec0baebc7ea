.tile {
  flex: none;
  display: grid;
  place-items: center;
  min-width: 56px;
  height: 48px;
  padding: 0 var(--space-sm);
  border-radius: var(--radius-control);
  font-size: 17px;
  font-weight: 700;
  color: var(--color-primary);
  background: var(--color-primary-tint);
}
