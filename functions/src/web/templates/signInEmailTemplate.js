import { DARK_COLORS, LIGHT_COLORS, TAGLINE } from '../../domain/brand.js';
import { FONT_FAMILY } from './stylesheet.js';

/** Uses tables and inline styles, and no SVG, because mail clients support little else. */
export const SIGN_IN_EMAIL_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no">
  <title>Sign in to Porchling</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: ${DARK_COLORS.background} !important; }
      .card { background: ${DARK_COLORS.surface} !important; color: ${DARK_COLORS.text} !important; }
      .secondary { color: ${DARK_COLORS.secondaryText} !important; }
      .button { background: ${DARK_COLORS.primary} !important; }
      .code { background: ${DARK_COLORS.accentTint} !important; color: ${DARK_COLORS.accent} !important; }
    }
  </style>
</head>
<body class="page" style="margin:0; background:${LIGHT_COLORS.background};">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    <tr><td align="center" style="padding:24px 16px;">
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
        style="max-width:460px; text-align:center; font-family:${FONT_FAMILY}; font-size:15px; line-height:1.5;">
        <tr><td style="padding:28px 20px; border-radius:24px 24px 0 0; color:${LIGHT_COLORS.onPrimary};
          background-color:${LIGHT_COLORS.headerEnd};
          background-image:linear-gradient(160deg, ${LIGHT_COLORS.headerStart}, ${LIGHT_COLORS.headerEnd});">
          <div style="font-size:26px; font-weight:700;">Porchling</div>
          <div>${TAGLINE}</div>
        </td></tr>
        <tr><td class="card" style="padding:28px 20px; border-radius:0 0 24px 24px;
          background:${LIGHT_COLORS.surface}; color:${LIGHT_COLORS.text};">
          <h1 style="margin:0 0 4px; font-size:22px;">Come on in</h1>
          <p style="margin:0 0 20px;">Tap the button on your phone to sign in.</p>
          <a class="button" href="<%= it.signInUrl %>" style="display:block; padding:14px 20px;
            border-radius:26px; font-size:16px; font-weight:700; text-decoration:none;
            background:${LIGHT_COLORS.primary}; color:${LIGHT_COLORS.onPrimary};">Sign in to Porchling</a>
          <p style="margin:24px 0 8px;">Or type this code in the app:</p>
          <div class="code" style="padding:12px 0; border-radius:18px; font-size:30px; font-weight:700;
            letter-spacing:4px; background:${LIGHT_COLORS.accentTint}; color:${LIGHT_COLORS.accent};"><%= it.code %></div>
          <p class="secondary" style="margin:16px 0 0; font-size:13px; color:${LIGHT_COLORS.secondaryText};"><%= it.expiryNotice %></p>
        </td></tr>
        <tr><td class="secondary" style="padding:20px; font-size:13px; color:${LIGHT_COLORS.secondaryText};">
          <%= it.footerText %>
        </td></tr>
      </table>
    </td></tr>
  </table>
</body>
</html>`;
