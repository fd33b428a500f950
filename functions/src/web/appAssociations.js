import { buildPublicUrl, buildSharePath, SIGN_IN_PATH } from '../domain/links.js';

/** Sends the file with which iOS verifies universal links. Other paths stay in the browser. */
export function sendAppleAssociation(request, response) {
  const { settings } = response.locals.context;
  const components = [buildSharePath('*'), SIGN_IN_PATH].map((path) => ({
    '/': new URL(buildPublicUrl(settings, path)).pathname,
  }));
  const appIDs = [`${settings.appleTeamId}.${settings.iosBundleId}`];
  response.json({ applinks: { details: [{ appIDs, components }] } });
}

/** Sends the file with which Android verifies app links. The app's manifest lists the paths. */
export function sendAndroidAssociation(request, response) {
  const { settings } = response.locals.context;
  response.json([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: settings.androidPackageName,
        sha256_cert_fingerprints: settings.androidCertificateFingerprints,
      },
    },
  ]);
}
