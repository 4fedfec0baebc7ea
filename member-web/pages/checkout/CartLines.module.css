.lines {
  margin: calc(-1 * var(--space-md)) 0;
}
.line {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md) 0;
  border-bottom: 1px solid var(--color-divider);
}
.editButton {
  flex: 1;
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: 44px;
  border-radius: var(--radius-control);
}
.text {
  flex: 1;
  display: grid;
  gap: 2px;
}
.text b {
  font-weight: 600;
}
.text small {
  font-size: 14px;
  line-height: 18px;
  color: var(--color-text-secondary);
}

@media (width < 360px) {
  .editButton img {
    display: none;
  }
}
