.row {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}
.link {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}

@media (width < 360px) {
  .row > button {
    max-width: 44px;
    min-width: min-content;
    text-align: end;
  }
}
