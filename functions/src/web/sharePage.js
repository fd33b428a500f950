import { CATEGORIES, describeCondition } from '../domain/categories.js';
import { buildAppUrl, buildPublicUrl, buildSharePath } from '../domain/links.js';
import { findSharedItem } from '../sharing/shareLinks.js';
import { sendNotFoundPage } from './errorPages.js';
import { renderPage } from './renderPage.js';

const CLOSED_LISTING_BANNER = {
  tone: 'success',
  heading: 'This item has found a family',
  text: 'See what else neighbors are giving in the app.',
};

const BANNERS_BY_STATUS = {
  reserved: {
    tone: 'warning',
    heading: 'Promised to a family',
    text: 'If the pickup falls through, it will be available again.',
  },
  given: CLOSED_LISTING_BANNER,
  withdrawn: CLOSED_LISTING_BANNER,
};

export async function sendSharePage(request, response) {
  const { context } = response.locals;
  const { settings } = context;
  const item = await findSharedItem(context, request.params.slug);
  if (!item) return sendNotFoundPage(request, response);

  const { title, neighborhoodName } = item;
  const sharePath = buildSharePath(request.params.slug);
  const photoUrl = buildPublicUrl(settings, item.photoUrls[0]);
  const banner = BANNERS_BY_STATUS[item.status];
  const headline = banner?.heading ?? `Free in ${neighborhoodName}`;
  const tags = [
    { label: CATEGORIES[item.category].label, tone: 'accent' },
    { label: item.ageRange, tone: 'accent' },
    describeCondition(item.condition),
  ];

  return response.send(
    renderPage(settings, '@item', {
      title,
      neighborhoodName,
      photoUrl,
      banner,
      tags,
      appUrl: buildAppUrl(sharePath),
      openGraph: {
        type: 'website',
        site_name: 'Porchling',
        title,
        description: [headline, ...tags.map(({ label }) => label)].join(' · '),
        url: buildPublicUrl(settings, sharePath),
        image: photoUrl,
        'image:alt': title,
      },
    }),
  );
}
