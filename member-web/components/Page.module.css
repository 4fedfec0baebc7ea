.page {
  display: flex;
  flex-direction: column;
  max-width: var(--width-content);
  min-height: 100dvh;
  margin: auto;
  box-shadow: 0 0 0 1px var(--color-divider);
}
.header {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: 72px;
  padding: var(--space-md) var(--space-lg);
  color: var(--color-on-header);
  background: var(--color-header);
}
.header h1 {
  flex: 1;
}
.main {
  flex: 1;
  display: flex;
  flex-direction: column;
}
.content {
  flex: 1;
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg) var(--space-xl);
}
.footer {
  position: sticky;
  bottom: 0;
  z-index: 2;
  padding-bottom: env(safe-area-inset-bottom);
  background: var(--color-card);
}
.actionBar {
  display: grid;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-lg);
  border-top: 1px solid var(--color-divider);
}

/* In landscape or above a keyboard, a sticky header and footer would leave no space for the content. */
@media (height < 420px) {
  .header,
  .footer {
    position: static;
  }
}
