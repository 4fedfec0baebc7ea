.legend {
  margin-bottom: var(--space-sm);
  font-weight: 600;
}
.dates {
  display: grid;
  grid-auto-flow: column;
  grid-auto-columns: 64px;
  gap: var(--space-sm);
  margin: 0 calc(-1 * var(--space-lg));
  padding: var(--space-xs) var(--space-lg);
  overflow-x: auto;
  scrollbar-width: thin;
}
.dates small {
  font-size: 12px;
  line-height: 16px;
  font-weight: 500;
}
.dayNumber {
  font-size: 20px;
  line-height: 28px;
}
.timePicker {
  scroll-margin-top: 36px;
}
.timePicker > [role='alert'] {
  margin: calc(-1 * var(--space-xs)) 0 var(--space-sm);
}
.dayPeriods {
  display: flex;
  gap: var(--space-md);
  overflow-x: auto;
  margin: calc(-1 * var(--space-sm)) 0 var(--space-md);
  border-bottom: 1px solid var(--color-divider);
}
.slots {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(72px, 22%), 1fr));
  gap: var(--space-sm);
}
.slots label {
  font-size: 13px;
  font-weight: 500;
}
.hint {
  margin-top: var(--space-sm);
  font-size: 14px;
  line-height: 20px;
  color: var(--color-text-secondary);
}
