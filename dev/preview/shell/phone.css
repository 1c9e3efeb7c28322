.phone {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  background: var(--surface);
}

.phone > main {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: clip;
}

.system-banner {
  display: flex;
  align-items: center;
  margin: 8px;
  padding: 8px 4px 8px 16px;
  border-radius: 18px;
  background: var(--surface-muted);
  color: var(--text);
  font: 14px/20px PretendardStd-Regular;
}

.system-banner > div {
  display: grid;
  flex: 1;
  overflow-wrap: anywhere;
}

.system-banner small {
  color: var(--text-secondary);
  font-size: 12px;
}

.system-banner strong {
  font: 15px/20px PretendardStd-SemiBold;
}

.system-banner p {
  max-height: 120px;
  overflow-y: auto;
  white-space: pre-line;
}

.system-banner button {
  min-height: 48px;
  padding: 0 12px;
  color: var(--primary);
  font-family: PretendardStd-SemiBold;
}

.date-input {
  margin: 8px 20px;
  padding: 12px 16px;
  border: 1px solid var(--control-border);
  border-radius: 14px;
  background: var(--surface);
  color: var(--text);
  color-scheme: light dark;
  font: 1rem/1.5rem PretendardStd-Regular;
}
