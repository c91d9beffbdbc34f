* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 3px solid var(--accent-text);
  outline-offset: 2px;
}

html {
  background: linear-gradient(var(--screen-gradient-start), var(--screen-background) 420px)
    no-repeat var(--screen-background);
  min-height: 100%;
}

body {
  max-width: 560px;
  margin: auto;
  padding: 8px 16px 32px;
  color: var(--primary-text);
  font:
    1.125rem/1.35 Lexend,
    ui-rounded,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header,
.brand,
.note,
li {
  display: flex;
  align-items: center;
  gap: 12px;
}

header {
  justify-content: space-between;
  font-size: 20px;
}

.brand {
  font-weight: 700;
}

.brand img {
  width: 40px;
  height: 40px;
  padding: 5px;
  border-radius: 12px;
  background: var(--action-gradient);
}

main,
#content,
.card {
  display: grid;
  gap: 12px;
}

.illustration {
  width: 240px;
  margin: 8px auto 0;
  overflow: visible;
}

.illustration g {
  filter: drop-shadow(0 4px 6px rgb(15 23 42 / 20%));
}

h1 {
  font-size: min(2rem, 12vw);
  line-height: 1.15;
  text-align: center;
}

h2 {
  font-size: 1.375rem;
}

#message,
noscript {
  margin-bottom: 8px;
  color: var(--secondary-text);
  font-size: 1.25rem;
  text-align: center;
}

.card {
  padding: 16px;
  border: 1px solid var(--card-border);
  border-radius: 24px;
  background: var(--card-background);
  box-shadow: 0 4px 14px rgb(76 29 149 / 6%);
}

label {
  margin-bottom: -6px;
  font-weight: 600;
}

label,
#hint,
.state,
.note {
  color: var(--secondary-text);
}

input,
button {
  min-height: 56px;
  padding: 8px 16px;
  font: inherit;
}

input {
  width: 100%;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: none;
  color: inherit;
}

button {
  border: 0;
  border-radius: 18px;
  background: var(--accent-background);
  color: var(--accent-text);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.72;
}

button.plain {
  padding-right: 0;
  background: none;
}

button.primary {
  min-height: 64px;
  scroll-margin-top: 12px;
  background: var(--action-gradient);
  box-shadow: 0 8px 18px rgb(91 33 182 / 26%);
  color: var(--action-text);
  font-size: 1.25rem;
}

.note {
  padding: 4px 8px 0;
}

.icon {
  flex: none;
  width: 28px;
  fill: none;
  stroke: var(--accent-text);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.8;
}

li {
  flex-wrap: wrap;
  padding: 12px 0;
  border-top: 1px solid var(--card-border);
}

li:last-child {
  padding-bottom: 0;
}

li button {
  width: 100%;
}

.thumbnail {
  position: relative;
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  overflow: hidden;
  border-radius: 14px;
  background: var(--accent-background);
}

.thumbnail img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.details {
  flex: 1 1 9rem;
}

.file-name {
  font-weight: 600;
}

[data-state='sent'] .state,
#hint[data-state='sent'] {
  color: var(--success-text);
}

[data-state='failed'] .state,
#hint[data-state='failed'] {
  color: var(--danger-text);
}

progress {
  display: block;
  width: 100%;
  height: 8px;
  margin-top: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--progress-track);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: var(--accent-text);
}

progress::-moz-progress-bar {
  background: var(--accent-text);
}
