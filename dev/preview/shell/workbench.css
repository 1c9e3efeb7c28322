.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 12px;
  background: var(--surface-muted);
  color: var(--text);
  font: 14px/20px PretendardStd-Regular;
}

.phone-frame {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 410px;
  height: min(864px, 100%);
  overflow: hidden;
  border: 10px solid #0b0b0e;
  border-radius: 52px;
  background: var(--surface);
  box-shadow: 0 12px 40px rgb(0 0 0 / 20%);
}

.phone-frame iframe {
  flex: 1;
  min-height: 0;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 44px;
  padding: 4px 30px 0 36px;
  font: 15px PretendardStd-SemiBold;
}

.status-bar span {
  flex: 1;
}

.home-indicator {
  width: 134px;
  height: 5px;
  margin: 9px auto 8px;
  border-radius: 3px;
  background: var(--text);
}

.panel {
  display: grid;
  gap: 10px;
  width: 320px;
  max-height: 100%;
  overflow-y: auto;
}

.panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 12px 16px 14px;
  border-radius: 14px;
  background: var(--surface);
}

.panel h2,
.panel p,
.choice {
  width: 100%;
}

.panel h2,
.panel strong {
  font-family: PretendardStd-SemiBold;
  font-weight: normal;
}

.panel p {
  display: flex;
  justify-content: space-between;
  color: var(--text-secondary);
}

.panel button {
  padding: 6px 10px;
  border-radius: 8px;
  background: var(--primary-soft);
  color: var(--primary);
  font: 13px/18px PretendardStd-Medium;
}

.choice {
  display: flex;
  align-items: center;
  gap: 4px;
}

.choice span {
  width: 72px;
  color: var(--text-secondary);
}

.choice button {
  flex: 1;
  padding-inline: 0;
  background: var(--surface-muted);
  color: var(--text);
}

.choice [aria-pressed='true'] {
  background: var(--primary);
  color: var(--on-primary);
}
