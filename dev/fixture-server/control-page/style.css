:root {
  color-scheme: light dark;
  --background: light-dark(#f9fafb, #09090b);
  --card: light-dark(#ffffff, #18181b);
  --muted: light-dark(#f0f1f4, #27272a);
  --border: light-dark(#e5e7eb, #27272a);
  --secondary: light-dark(#62626b, #a1a1aa);
  --link: light-dark(#0a66c2, #60a8e5);
  --primary: #0a66c2;
  --danger: #dc2626;
}
body {
  max-width: 1080px;
  margin: 0 auto;
  padding: 20px;
  background: var(--background);
  font:
    15px/1.5 system-ui,
    sans-serif;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin: 12px 0 24px;
}
header img {
  border-radius: 12px;
}
h1,
h2 {
  margin: 0;
}
h2 {
  font-size: 18px;
}
p,
small {
  margin: 4px 0 16px;
  color: var(--secondary);
}
a {
  color: var(--link);
}
#status {
  margin: 0 0 0 auto;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 440px), 1fr));
  gap: 12px;
}
section {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
}
fieldset,
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 0 0 12px;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 6px;
  padding: 0;
  font-weight: 600;
}
label,
button {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 22px;
  background: var(--muted);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
input {
  margin: 0;
  accent-color: white;
}
button:not(.secondary),
label:has(:checked) {
  background: var(--primary);
  color: white;
}
label:has(:checked:not([value='none'])) {
  background: var(--danger);
}
button:active {
  scale: 0.97;
}
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
li {
  display: grid;
  padding: 12px 0;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
li + li {
  border-top: 1px solid var(--border);
}
li small {
  margin: 0;
}
ul:not(:empty) + .empty {
  display: none;
}
