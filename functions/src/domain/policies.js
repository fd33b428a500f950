import { EVIDENCE_PHOTO_TTL_DAYS } from './limits.js';
import { NOTIFICATION_TTL_DAYS } from './notificationTypes.js';
import { SIGN_IN_CODE_TTL_MINUTES } from './signInSchema.js';

function buildTermsSections({ supportEmail }) {
  return [
    {
      heading: 'Who Porchling is for',
      paragraphs: [
        'Porchling helps families give outgrown children’s things to other families nearby. You must be 18 or older to have an account. By creating one, you agree to these terms.',
      ],
    },
    {
      heading: 'Everything is a gift',
      paragraphs: [
        'Don’t ask for money, a swap or a favor in return, and don’t request something in order to resell it. List only things that are yours to give.',
        'The giver chooses who receives an item, and either family can cancel a pickup.',
      ],
    },
    {
      heading: 'Be a good neighbor',
      paragraphs: [
        'We don’t tolerate harassment, hate, threats, sexual content, scams or spam. Keep children and house numbers out of your photos.',
        'A pickup spot is shared with you for that pickup only. Come when you said you would, and never pass the address on.',
      ],
    },
    {
      heading: 'Check before you give, and before you use',
      paragraphs: [
        'Describe wear and missing parts honestly. Never list a recalled or banned product, such as a drop-side crib, an inclined sleeper or a padded crib bumper, or a car seat that has expired or been in a crash.',
        'Porchling doesn’t inspect items or screen members, and our safety reminders aren’t a complete list. Items come as they are, with no warranty. Check for recalls at cpsc.gov/Recalls, or at nhtsa.gov/recalls for car seats.',
      ],
    },
    {
      heading: 'Your photos and words',
      paragraphs: [
        'What you post stays yours. You allow us to store it and to show it in the app and on the item’s share page. The family who receives an item may reuse its photos and description when they pass it on.',
      ],
    },
    {
      heading: 'When something goes wrong',
      paragraphs: [
        'You can report a listing, a member or a message, and you can block anyone. Moderators read reports, and may hide a listing or suspend an account that breaks these terms.',
        `A suspended member can still browse, but can’t give, request or chat. If you think we got it wrong, write to ${supportEmail}.`,
      ],
    },
  ];
}

const DELETED_DATA_PARAGRAPH =
  'Deleting your account cancels your open pickups and removes your profile, sign-in, listings, photos, requests, messages, pickup spots, alerts, blocks and device tokens. On an item’s journey you become “a neighbor”, with only the month left. If you signed in with Apple, deleting on your iPhone ends that link too.';

const RETAINED_DATA_PARAGRAPHS = [
  'What other families wrote or posted stays, including the listing of an item that they received from you and passed on. A family that received your item keeps its title and description. An open report keeps its comment and its copy of the reported content until a moderator resolves it.',
  'If your account is suspended when you delete it, we keep a keyed hash (a scrambled fingerprint) of your email address, so that signing up again doesn’t lift the suspension.',
];

function buildPrivacySections({ supportEmail }) {
  return [
    {
      heading: 'In short',
      paragraphs: [
        'Other families see your first name, your neighborhood and a rough distance. They never see your email, and only a family you choose sees your pickup spot. We don’t show ads, sell your data or track you across other apps.',
      ],
    },
    {
      heading: 'What we collect',
      paragraphs: [
        'Location: your neighborhood, the places you set alerts for and the area you browse. Your phone rounds each one to about half a mile before sending it, so we never get your exact position.',
        'Contact info: your first name, your email address and any pickup address you share. If you sign in with Google, it also gives us your full name and a link to your picture, which we never show.',
        'Your content: listings, photos, request notes, messages, alerts, blocks and reports. We remove location details from photos.',
        'Identifiers: your account ID and, if you allow notifications, a token for your device.',
        'All of these are linked to your account, and we use them only to run Porchling and keep it safe. You can browse without an account.',
        'Crash data: if the app fails, we get a technical report with your phone model and app version. We filter personal details out of the app’s own error reports, but can’t filter a system-level crash. Our servers also log requests and their IP addresses, to fix faults and limit abuse.',
      ],
    },
    {
      heading: 'Who can see what',
      paragraphs: [
        'Anyone, even without an account, can see your listings with your first name, neighborhood and rough distance, and can share a link to one. An item’s journey shows the first name, neighborhood and month of each family that listed it.',
        'Your request note goes only to the giver. A chat and its pickup spot are visible only to the two families in it.',
        'When something is reported, moderators see a copy of it and the reporter’s first name. They can’t open your chat or its pickup spot, and we remove the addresses and contact details that we recognize from a reported message. If a giver reports you, that includes your latest request note to them. We don’t tell a family who reported or blocked them.',
      ],
    },
    {
      heading: 'Companies that help us',
      paragraphs: [
        'Google Firebase stores our data and handles sign-in. Our email provider delivers sign-in codes, and Sentry receives crash reports. Photo suggestions are worked out on our own servers.',
        'Apple and Google deliver notifications, and sign you in if you choose them. A notification can hold a first name and an item’s title, but never a message or an address.',
      ],
    },
    {
      heading: 'How long we keep it',
      paragraphs: [
        `A pickup spot is erased when the pickup is cancelled, when both families confirm the hand-over, or whenever the giver removes it. Sign-in codes expire after ${SIGN_IN_CODE_TTL_MINUTES} minutes, and in-app updates after ${NOTIFICATION_TTL_DAYS} days. Copies of reported photos expire ${EVIDENCE_PHOTO_TTL_DAYS} days after the report is resolved. The rest of your account stays until you delete it.`,
        DELETED_DATA_PARAGRAPH,
        ...RETAINED_DATA_PARAGRAPHS,
      ],
    },
    {
      heading: 'Children',
      paragraphs: [
        'Porchling is for adults. We don’t ask for a child’s name, birthday or picture. If you think a child has made an account, tell us and we’ll remove it.',
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'In Profile you can change your name, neighborhood and notifications, or delete your account. You can turn location off and type a ZIP code instead.',
        `For a copy of your data, or with any privacy question, write to ${supportEmail}.`,
      ],
    },
  ];
}

function buildSupportSections({ supportEmail }) {
  return [
    {
      heading: 'Contact us',
      paragraphs: [
        `Write to ${supportEmail} and tell us what happened. We’ll never ask for your sign-in code or for money.`,
      ],
    },
    {
      heading: 'If you feel unsafe',
      paragraphs: [
        'In an emergency, call 911 first.',
        'Open the menu on an item, a request or a chat to report or block someone. Blocking cancels any pickup between you and erases the pickup spot. They aren’t told that you blocked them.',
      ],
    },
    {
      heading: 'My sign-in email didn’t arrive',
      paragraphs: [
        `Look in your spam folder and check the address for typos. You can ask for another email after a minute. Use the newest one: its code works once, for ${SIGN_IN_CODE_TTL_MINUTES} minutes.`,
      ],
    },
    {
      heading: 'The other family didn’t come',
      paragraphs: [
        'Cancel the pickup from your chat. The item is listed again, and the other families who asked for it get another chance.',
      ],
    },
    {
      heading: 'There’s nothing near me',
      paragraphs: [
        'Widen your distance to as much as 50 miles, or set an alert and we’ll tell you when a match is listed. Sharing a listing with a local parents group helps neighbors find Porchling.',
      ],
    },
  ];
}

function buildAccountDeletionSections({ supportEmail }) {
  return [
    {
      heading: 'In the app',
      paragraphs: [
        'Open Profile, tap “Delete account” and confirm. It happens right away and can’t be undone.',
      ],
    },
    {
      heading: 'Without the app',
      paragraphs: [
        `Write to ${supportEmail} from the address you sign in with, and ask us to delete your Porchling account. We’ll reply to make sure it’s you, then delete it.`,
      ],
    },
    { heading: 'What is deleted', paragraphs: [DELETED_DATA_PARAGRAPH] },
    { heading: 'What stays', paragraphs: RETAINED_DATA_PARAGRAPHS },
  ];
}

function buildCreditSections({ supportEmail }) {
  return [
    {
      heading: 'Place names and ZIP codes',
      paragraphs: [
        'Place names and postal codes come from GeoNames, under the CC BY 4.0 license. We kept the US entries and rounded their positions.',
        'ZIP code centers come from the US Census Bureau.',
      ],
      links: [
        { label: 'GeoNames', url: 'https://www.geonames.org/' },
        { label: 'CC BY 4.0 license', url: 'https://creativecommons.org/licenses/by/4.0/' },
      ],
    },
    {
      heading: 'Pictures and icons',
      paragraphs: [
        'Illustrations are Fluent Emoji, © Microsoft Corporation, under the MIT License.',
        'Icons are Ionicons (MIT License) and Material Design Icons (Apache License 2.0).',
      ],
    },
    {
      heading: 'Did we miss someone?',
      paragraphs: [`If a credit is missing or wrong, write to ${supportEmail}.`],
    },
  ];
}

const POLICIES = {
  terms: { title: 'Community terms', buildSections: buildTermsSections },
  privacy: { title: 'Privacy policy', buildSections: buildPrivacySections },
  support: { title: 'Help and support', buildSections: buildSupportSections },
  'delete-account': { title: 'Deleting your account', buildSections: buildAccountDeletionSections },
  credits: { title: 'Credits', buildSections: buildCreditSections },
};

/** Each id is also the path of the policy's web page. */
export const POLICY_IDS = Object.keys(POLICIES);

/** Returns `{ title, sections: [{ heading, paragraphs, links? }] }`, for the app and the web. */
export function getPolicy(policyId, { supportEmail }) {
  const { title, buildSections } = POLICIES[policyId];
  return { title, sections: buildSections({ supportEmail }) };
}
