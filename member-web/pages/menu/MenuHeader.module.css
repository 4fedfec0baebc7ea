.header {
  position: relative;
  isolation: isolate;
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: start;
  gap: 10px var(--space-md);
  padding: 20px var(--space-lg) var(--space-lg);
  overflow: hidden;
  color: var(--color-on-header);
  background: var(--color-header);
}
.header h1 {
  font-size: 24px;
  line-height: 32px;
}
.address {
  display: flex;
  align-items: center;
  /* The padding makes the touch target 44px high, and the margin cancels it in the layout. */
  margin: calc(-1 * var(--space-md)) 0;
  padding: var(--space-md) 0;
  outline-color: currentColor;
  outline-offset: -4px;
  font-size: 14px;
  line-height: 20px;
}
.watermark {
  position: absolute;
  right: -16px;
  bottom: -30px;
  z-index: -1;
  opacity: 0.1;
}
.pills {
  grid-column: 1 / -1;
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}
.pills li {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  padding: var(--space-xs) 10px;
  border-radius: var(--radius-card);
  font-size: 12px;
  line-height: 16px;
  font-weight: 700;
  background: var(--color-header-control);
}
