.toolbar {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  height: 56px;
  padding-left: var(--space-md);
  border-bottom: 1px solid var(--color-divider);
  background: var(--color-card);
}
/* Cancels the page's scroll-padding, which would scroll the page whenever a sticky control takes focus. */
.toolbar :is(button, input) {
  scroll-margin-top: -64px;
}
.toolbar > button {
  padding: var(--space-xs);
  color: var(--color-neutral);
  background: var(--color-neutral-tint) content-box;
  outline-offset: -2px;
}
.tabs {
  position: relative;
  flex: 1;
  display: flex;
  gap: var(--space-sm);
  padding-right: var(--space-lg);
  overflow-x: auto;
  scrollbar-width: none;
}
.tabs button {
  flex: none;
  height: 44px;
  border-radius: var(--radius-pill);
  outline-offset: -2px;
}
.tabs span {
  display: block;
  max-width: 200px;
  min-width: 44px;
  padding: var(--space-sm) 14px;
  border-radius: inherit;
  overflow: hidden;
  font-size: 14px;
  line-height: 20px;
  font-weight: 600;
  text-align: center;
  white-space: nowrap;
  text-overflow: ellipsis;
  color: var(--color-neutral);
  background: var(--color-neutral-tint);
  transition:
    color 0.15s,
    background-color 0.15s;
}
.tabs [aria-current='true'] span {
  color: var(--color-on-filled);
  background: var(--color-primary);
}
.searchField {
  flex: 1;
  min-width: 0;
  height: 44px;
  margin-right: var(--space-lg);
  padding: 0 var(--space-lg);
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-neutral-tint);
  outline-offset: -2px;
  appearance: none;
}
.searchField::placeholder {
  color: var(--color-text-secondary);
}
.searchField::-webkit-search-cancel-button {
  display: none;
}

@media (prefers-reduced-motion: no-preference) {
  .tabs {
    scroll-behavior: smooth;
  }
}
