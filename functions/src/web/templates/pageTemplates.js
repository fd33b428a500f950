import { BRAND_MARK, LIGHT_COLORS, TAGLINE } from '../../domain/brand.js';

const MARK_PATHS = `
  <path d="${BRAND_MARK.porchPath}" fill="none" stroke="currentColor"
    stroke-width="${BRAND_MARK.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="${BRAND_MARK.heartPath}" fill="${BRAND_MARK.heartColor}"/>`;

export const FAVICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${BRAND_MARK.viewBox}"
  color="${LIGHT_COLORS.headerStart}">${MARK_PATHS}</svg>`;

const LAYOUT = `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="${LIGHT_COLORS.headerStart}">
  <meta name="format-detection" content="telephone=no">
  <title><%= it.title %> · Porchling</title>
  <% if (!it.isIndexable) { %><meta name="robots" content="noindex"><% } %>
  <% if (it.openGraph) { %>
    <% for (const [property, content] of Object.entries(it.openGraph)) { %>
      <meta property="og:<%= property %>" content="<%= content %>">
    <% } %>
    <meta name="twitter:card" content="summary_large_image">
  <% } %>
  <link rel="icon" type="image/svg+xml" href="<%= it.faviconUrl %>">
  <style><%~ it.stylesheet %></style>
</head>
<body>
  <header>
    <div class="container">
      <svg viewBox="${BRAND_MARK.viewBox}" aria-hidden="true">${MARK_PATHS}</svg>
      <div><strong>Porchling</strong><p>${TAGLINE}</p></div>
    </div>
  </header>
  <main class="container stack"><%~ it.body %></main>
  <footer class="container">
    <nav aria-label="About Porchling">
      <% for (const link of it.policyLinks) { %><a href="<%= link.url %>"><%= link.title %></a><% } %>
    </nav>
  </footer>
</body>
</html>`;

const STORE_LINKS = `
<section class="card padded stack centered">
  <div class="stack compact">
    <h2>Don’t have the app yet?</h2>
    <p class="secondary">Families nearby give away the clothes, toys and gear their kids have outgrown. It’s all free.</p>
  </div>
  <div class="button-row">
    <a class="button outlined" href="<%= it.appStoreUrl %>">App Store</a>
    <a class="button outlined" href="<%= it.playStoreUrl %>">Google Play</a>
  </div>
</section>`;

const ITEM_PAGE = `<% layout('@layout') %>
<% if (it.banner) { %>
  <p class="banner <%= it.banner.tone %>"><strong><%= it.banner.heading %></strong> <%= it.banner.text %></p>
<% } %>
<article class="card">
  <img class="photo" src="<%= it.photoUrl %>" alt="Photo of <%= it.title %>">
  <div class="padded stack compact">
    <h1 dir="auto"><%= it.title %></h1>
    <p class="secondary"><%= it.banner ? 'From' : 'Free from' %> a family in <bdi><%= it.neighborhoodName %></bdi></p>
    <ul class="tags">
      <% for (const tag of it.tags) { %><li class="<%= tag.tone %>"><%= tag.label %></li><% } %>
    </ul>
  </div>
</article>
<a class="button" href="<%= it.appUrl %>">Open in Porchling</a>
<%~ include('@storeLinks', it) %>`;

const SIGN_IN_PAGE = `<% layout('@layout') %>
<section class="card padded stack centered">
  <div class="stack compact">
    <h1><%= it.title %></h1>
    <p class="secondary">as <%= it.email %></p>
  </div>
  <a class="button" href="<%= it.appUrl %>">Open in Porchling</a>
  <div class="stack compact">
    <p>Or type this code in the app:</p>
    <p class="code accent"><%= it.code %></p>
    <p class="caption"><%= it.expiryNotice %></p>
  </div>
</section>
<%~ include('@storeLinks', it) %>`;

const POLICY_PAGE = `<% layout('@layout') %>
<h1><%= it.title %></h1>
<% for (const section of it.sections) { %>
  <section class="card padded stack compact">
    <h2><%= section.heading %></h2>
    <% for (const paragraph of section.paragraphs) { %>
      <% const [firstPart, ...otherParts] = paragraph.split(it.supportEmail) %>
      <p><%= firstPart %><% for (const part of otherParts) { %><a
        href="mailto:<%= it.supportEmail %>"><%= it.supportEmail %></a><%= part %><% } %></p>
    <% } %>
    <% for (const link of section.links ?? []) { %>
      <a class="link" href="<%= link.url %>"><%= link.label %></a>
    <% } %>
  </section>
<% } %>`;

const ERROR_PAGE = `<% layout('@layout') %>
<section class="padded stack compact centered">
  <div class="illustration"><svg viewBox="${BRAND_MARK.viewBox}" aria-hidden="true">${MARK_PATHS}</svg></div>
  <h1><%= it.title %></h1>
  <p class="secondary"><%= it.text %></p>
</section>
<% if (it.canRetry) { %>
  <a class="button" href="">Try again</a>
<% } else { %>
  <a class="button" href="<%= it.appUrl %>">Open Porchling</a>
<% } %>
<%~ include('@storeLinks', it) %>`;

/** Eta templates by name. `<%=` escapes its value; `<%~` does not, and never takes user text. */
export const PAGE_TEMPLATES = {
  '@layout': LAYOUT,
  '@storeLinks': STORE_LINKS,
  '@item': ITEM_PAGE,
  '@signIn': SIGN_IN_PAGE,
  '@policy': POLICY_PAGE,
  '@error': ERROR_PAGE,
};
