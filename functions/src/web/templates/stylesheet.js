import { DARK_COLORS, LIGHT_COLORS } from '../../domain/brand.js';

export const FONT_FAMILY = "-apple-system, 'Segoe UI', Roboto, Inter, Arial, sans-serif";

function formatCustomProperties(colors) {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

/** Inlined in each page. The Content-Security-Policy allows it by hash, and no other style. */
export const STYLESHEET = `
:root { color-scheme: light dark; ${formatCustomProperties(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${formatCustomProperties(DARK_COLORS)} } }

* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; min-height: 100dvh; overflow-wrap: anywhere;
  background: var(--background); color: var(--text); font: 1rem/1.5 ${FONT_FAMILY};
}
h1 { font-size: 1.625rem; line-height: 1.2; letter-spacing: -0.02em; }
h2 { font-size: 1.125rem; line-height: 1.3; }
a { color: var(--accent); font-weight: 600; text-decoration: none; }
a:active { opacity: 0.75; }
a:focus-visible { outline: 3px solid var(--accent); outline-offset: 3px; }
.secondary { color: var(--secondaryText); }
.caption { color: var(--secondaryText); font-size: 0.8125rem; }
.centered { text-align: center; text-wrap: balance; }
.container { width: 100%; max-width: 560px; margin-inline: auto; padding: 20px; }
.stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; align-content: start; }
.stack.compact { gap: 8px; }
main { flex: 1; }

header {
  border-radius: 0 0 24px 24px; color: var(--onPrimary); box-shadow: 0 8px 24px ${LIGHT_COLORS.primary}33;
  background:
    radial-gradient(circle at 92% -30px, #ffffff14 100px, transparent 101px),
    linear-gradient(160deg, var(--headerStart), var(--headerEnd));
}
header .container { display: flex; align-items: center; gap: 12px; padding-block: 16px; }
header svg { flex: none; width: 44px; }
header strong { display: block; font-size: 1.375rem; line-height: 1.2; }
header p { font-size: 0.8125rem; }

.card { overflow: hidden; border-radius: 24px; background: var(--surface); box-shadow: 0 6px 20px ${LIGHT_COLORS.text}14; }
.padded { padding: 20px; }
.photo { display: block; width: 100%; aspect-ratio: 4 / 3; object-fit: cover; background: var(--accentTint); }
.illustration {
  width: 132px; height: 132px; margin: 12px auto 4px; padding: 30px; border-radius: 50%;
  background: var(--accentTint); color: var(--accent);
}
.tags { display: flex; flex-wrap: wrap; gap: 8px; padding: 0; list-style: none; }
.tags li { padding: 4px 12px; border-radius: 12px; font-size: 0.8125rem; font-weight: 600; }
.banner { padding: 12px 16px; border-radius: 18px; font-size: 0.9375rem; }
.banner strong { display: block; }
.code { padding: 12px 0; border-radius: 18px; font-size: 1.875rem; font-weight: 700; letter-spacing: 4px; -webkit-user-select: all; user-select: all; }
.accent { background: var(--accentTint); color: var(--accent); }
.success { background: var(--successTint); color: var(--success); }
.warning { background: var(--warningTint); color: var(--warning); }

.button {
  display: grid; place-items: center; min-height: 52px; padding: 8px; border-radius: 26px;
  background: var(--primary); color: var(--onPrimary); font-weight: 700; text-align: center;
}
.button.outlined { flex: 1 1 7rem; border: 1.5px solid; background: none; color: var(--accent); }
.link { display: flex; align-items: center; min-height: 44px; }
.button-row { display: flex; flex-wrap: wrap; gap: 12px; }

footer nav { display: grid; grid-template-columns: 1fr 1fr; padding-top: 8px; border-top: 1px solid var(--border); }
footer nav a { display: grid; place-items: center; min-height: 44px; font-size: 0.8125rem; }
footer nav a:last-child:nth-child(odd) { grid-column: span 2; }
`;
