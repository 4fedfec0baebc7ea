.sheet {
  --sheet-padding: 20px;
  width: 100%;
  max-width: 560px;
  max-height: 92dvh;
  margin: auto auto 0;
  padding: 0 0 env(safe-area-inset-bottom);
  border: 0;
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  overflow: hidden;
  color: var(--color-text);
  background: var(--color-card);
  animation: slide-in 0.28s cubic-bezier(0.2, 0.9, 0.3, 1);
}
.sheet[open] {
  display: flex;
  flex-direction: column;
}
.sheet::backdrop {
  background: var(--color-backdrop);
  animation: fade-in 0.2s;
}
.closeButton {
  position: absolute;
  top: var(--space-md);
  right: var(--space-md);
  z-index: 1;
}
.scrollArea {
  overflow-y: auto;
  overscroll-behavior: contain;
}
.content {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  padding: 20px var(--sheet-padding);
}
.content > h2 {
  padding-right: 40px;
}
.content > p {
  color: var(--color-text-secondary);
}
.footer {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md) var(--sheet-padding) var(--space-lg);
  border-top: 1px solid var(--color-divider);
}
.footer > button {
  flex: auto;
}

@media (width < 360px) {
  .sheet {
    --sheet-padding: var(--space-lg);
  }
  .footer > button {
    padding-inline: 10px;
  }
}

@media (width >= 768px) {
  .sheet {
    margin: auto;
    border-radius: var(--radius-sheet);
    animation-name: fade-in;
  }
}

@keyframes slide-in {
  from {
    opacity: 0;
    translate: 0 96px;
  }
}
@keyframes fade-in {
  from {
    opacity: 0;
  }
}
