html {
  color-scheme: dark;
}
body {
  margin: 0;
  background: #1c1f23;
  color: #d5d9de;
  font:
    14px/20px system-ui,
    sans-serif;
}
#root {
  background: #1c1f23;
  display: flex;
  min-height: 100vh;
}
.message {
  margin: auto;
}
.workbench {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 8px;
}

.phone {
  position: relative;
  display: flex;
  overflow: clip;
  max-height: max(568px, 100vh - 36px);
  border: 10px solid #3a3f46;
  border-radius: 32px;
}
.phone-cover {
  position: absolute;
  inset: 0;
  z-index: 1;
  display: grid;
  place-items: center;
  background: #1c1f23;
}

.panel {
  display: grid;
  align-content: start;
  gap: 16px;
  width: 340px;
  max-height: calc(100vh - 16px);
  overflow-y: auto;
}
.panel h1 {
  margin: 0;
  font-size: 20px;
  line-height: 28px;
}
.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 12px;
  min-width: 0;
  margin: 0;
  padding: 8px 0 0;
  border: 0;
  border-top: 1px solid #3a3f46;
}
.panel legend {
  padding: 0 8px 0 0;
  font-weight: 600;
}
.panel label {
  display: flex;
  align-items: center;
  gap: 6px;
  min-width: 150px;
  max-width: 100%;
  min-height: 24px;
}
.panel label:has([type='radio']) {
  min-width: 0;
}
.panel button {
  min-height: 28px;
  font: inherit;
}
.panel p,
.panel output {
  flex-basis: 100%;
  margin: 0;
  color: #a3abb5;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

/* A phone takes hidden tabs out of the view tree. A browser would let the keyboard into them. */
.phone [aria-hidden='true']:has([tabindex]) {
  visibility: hidden;
}
