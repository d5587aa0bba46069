.preview {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 48px;
  padding: 16px;
  overflow: auto;
  background: #dce3ea;
  color: #1f2937;
  font:
    14px system-ui,
    sans-serif;
}
.preview .phone {
  position: relative;
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100vh - 56px);
  overflow: hidden;
  border: 10px solid #0f172a;
  border-radius: 52px;
  background: #0f172a;
}
.preview .phone::before {
  position: absolute;
  top: 10px;
  left: 140px;
  width: 110px;
  height: 28px;
  border-radius: 14px;
  background: #0f172a;
  content: '';
}
.preview iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.preview aside {
  flex: 0 1 600px;
  overflow: auto;
}
.preview h2 {
  margin: 20px 0 8px;
  font-size: 14px;
}
.preview .options {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(180px, 1fr));
  gap: 6px;
}
.preview button,
.preview label,
.preview details {
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: white;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.preview label {
  display: flex;
  align-items: center;
  gap: 6px;
  accent-color: #005a8d;
}
.preview button {
  font-weight: 600;
}
.preview button:hover {
  background: #e6f3ff;
}
.preview details {
  margin-bottom: 6px;
  white-space: pre-wrap;
}
.preview small {
  display: block;
  color: #4b5563;
  font-weight: 400;
}
