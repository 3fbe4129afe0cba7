/* use-theme.ts sets the colour variables from the app's tokens. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}
/* The name that the app's map styles use. */
@font-face {
  font-family: Inter-SemiBold;
  font-weight: 100 900;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.375 Inter,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}
ul,
fieldset {
  padding: 0;
  border: 0;
  list-style: none;
}
button,
input,
select {
  color: inherit;
  font: inherit;
}
button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
code {
  color: var(--text);
  white-space: nowrap;
}
svg {
  flex: none;
}
strong {
  color: var(--text);
  font-weight: 600;
  letter-spacing: -0.1px;
}
h1,
h3 {
  font-size: 1.0625rem;
  font-weight: 600;
  letter-spacing: -0.2px;
}
:focus-visible {
  outline: 2px solid var(--location);
  outline-offset: 2px;
}

.large-title {
  font-size: 2rem;
  line-height: 1.19;
  letter-spacing: -0.8px;
  overflow-wrap: anywhere;
}
.title,
.figure {
  font-size: 1.375rem;
  font-weight: 700;
  line-height: 1.27;
  letter-spacing: -0.4px;
}
.figure {
  font-variant-numeric: tabular-nums;
}
.figure.large {
  font-size: 3.25rem;
  line-height: 1;
  letter-spacing: -1.6px;
}
.caption {
  color: var(--textSecondary);
  font-size: 0.875rem;
  font-weight: 400;
  line-height: 1.43;
}
.secondary {
  color: var(--textSecondary);
}
.warning-text {
  color: var(--warning);
}
.danger-text {
  color: var(--danger);
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
    transition: none !important;
  }
}
