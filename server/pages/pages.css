@font-face {
  font-family: Heading;
  src: url(/pages/heading.ttf);
  font-weight: 700;
  font-display: swap;
}
@font-face {
  font-family: Body;
  src: url(/pages/regular.ttf);
  font-weight: 400;
  font-display: swap;
}
@font-face {
  font-family: Body;
  src: url(/pages/semibold.ttf);
  font-weight: 600;
  font-display: swap;
}

* {
  box-sizing: border-box;
}
html {
  background: var(--page);
}
body {
  margin: 0;
  min-height: 100vh;
  color: var(--text);
  font:
    15px/1.5 Body,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  background: radial-gradient(
      circle at calc(100% - 40px) 20px,
      color-mix(in srgb, var(--pink) 38%, transparent) 130px,
      transparent 131px
    )
    no-repeat;
}
main {
  max-width: 640px;
  margin: 0 auto;
  padding: 24px 18px 48px;
}
main,
.card,
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
h1,
h2,
h3,
p,
ul,
fieldset {
  margin: 0;
  padding: 0;
}
h1,
h2 {
  font-family: Heading, system-ui, sans-serif;
  line-height: 1.15;
}
h1 {
  font-size: 32px;
}
h2 {
  font-size: 21px;
}
main > h2 {
  margin-top: 12px;
}
h3,
strong,
label,
legend {
  font-size: 15px;
  font-weight: 600;
}
h3,
p:has(> strong) {
  text-wrap: balance;
}
fieldset {
  border: 0;
  min-width: 0;
}
legend {
  padding: 0;
  margin-bottom: 8px;
}
a {
  color: var(--pressed);
}
:focus-visible,
.chip:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.muted {
  color: var(--secondary);
  font-size: 14px;
  font-weight: 400;
}
.typed {
  white-space: pre-wrap;
}
.back {
  display: flex;
  align-items: center;
  align-self: start;
  min-height: 44px;
  font-weight: 600;
  text-decoration: none;
}

.card {
  padding: 16px;
  border: 1px solid var(--hairline);
  border-radius: 24px;
  background: var(--card);
  box-shadow: 0 2px 8px var(--shadow);
  color: inherit;
  text-decoration: none;
}
a.card:hover {
  border-color: var(--primary);
}
.row {
  display: flex;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.row > :first-child {
  flex: 1;
  min-width: 0;
}
.row > :not(:first-child) {
  flex: none;
  width: auto;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 50px;
  padding: 0 22px;
  border: 1.5px solid var(--primary);
  border-radius: 999px;
  background: var(--primary);
  color: var(--onPrimary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:hover,
.button:active {
  background: var(--pressed);
}
.button.secondary {
  background: var(--card);
  color: var(--pressed);
}
.button.secondary:hover,
.button.secondary:active {
  background: var(--tint);
}
.button.small {
  min-height: 44px;
  padding: 0 18px;
  font-size: 14px;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
}
.field :is(input, textarea, select) {
  width: 100%;
  min-height: 56px;
  padding: 14px 16px;
  border: 1px solid var(--fieldBorder);
  border-radius: 18px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-size: 16px;
}
.field [aria-invalid="true"] {
  border-color: var(--danger);
}
::file-selector-button {
  margin-right: 12px;
  padding: 4px 14px;
  border: 0;
  border-radius: 999px;
  background: var(--tint);
  color: var(--pressed);
  font: inherit;
}
.error {
  color: var(--dangerText);
  font-size: 14px;
}
.tick {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  font-weight: 400;
}
.tick input {
  flex: none;
  width: 22px;
  height: 22px;
  margin: 0;
  accent-color: var(--primary);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chips.even {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(68px, 1fr));
  gap: 6px;
}
.chip {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: 999px;
  background: var(--card);
  color: inherit;
  font-size: 14px;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.chip small {
  font-size: 11px;
  font-weight: 400;
}
.even .chip {
  flex-direction: column;
  font-size: 12px;
  border-radius: 16px;
  padding: 0;
}
.chip input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}
.chip:hover {
  border-color: var(--primary);
}
.chip[aria-current="true"],
.chip:has(:checked) {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--onPrimary);
}
.week {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 4px;
}
nav .week {
  gap: 0;
  margin: 0 -9px;
}
nav .week .chip {
  border-color: transparent;
}
.week .chip {
  min-width: 0;
  flex-direction: column;
  padding: 8px 0;
  border-radius: 16px;
}
.week span.chip {
  border-color: transparent;
  background: none;
  color: var(--secondary);
  font-weight: 400;
  text-decoration: line-through;
  cursor: default;
}

.notice,
.pill {
  background: var(--brand-fill);
  color: var(--brand-text);
}
.notice {
  padding: 12px 16px;
  border-radius: 18px;
}
.pill {
  padding: 4px 12px;
  border-radius: 999px;
  font-size: 12px;
  font-weight: 600;
}
.success {
  background: var(--success-fill);
  color: var(--success-text);
}
.warning {
  background: var(--warning-fill);
  color: var(--warning-text);
}
.danger {
  background: var(--danger-fill);
  color: var(--danger-text);
}
.stars {
  color: var(--pressed);
}

.photos {
  display: flex;
  gap: 8px;
  overflow-x: auto;
}
.photos img {
  flex: none;
  width: 240px;
  height: 180px;
  border-radius: 20px;
  object-fit: cover;
}
.bubble {
  align-self: start;
  max-width: 85%;
  padding: 10px 14px;
  border: 1px solid var(--outline);
  border-radius: 20px;
  background: var(--card);
}
.bubble.mine {
  align-self: end;
  background: var(--tint);
}
.bubble img {
  max-height: 320px;
  display: block;
  max-width: 100%;
  border-radius: 14px;
}

.clamped {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.hours {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  text-align: right;
}
.hours > :first-child {
  flex: none;
}
.footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 24px;
}
.link {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--pressed);
  font: inherit;
  text-decoration: underline;
  cursor: pointer;
}
