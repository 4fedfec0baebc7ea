.slotOffer {
  display: grid;
}
.slotOffer > button {
  margin-bottom: var(--space-md);
}
