.content {
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  text-align: center;
}
.frame {
  width: 232px;
  height: 232px;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-card);
  overflow: hidden;
  background: var(--color-neutral-tint);
}
.qrCode {
  display: block;
  fill: var(--color-qr-foreground);
  background: var(--color-qr-background);
}
.code {
  min-height: 40px;
  font-size: 32px;
  line-height: 40px;
  font-weight: 800;
  letter-spacing: 0.08em;
}
.renewal {
  font-size: 14px;
  color: var(--color-text-secondary);
}
