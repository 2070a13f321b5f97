/** An Android app signs in from an origin made of its signing certificate's fingerprint. */
export const androidOrigins = ({ androidFingerprints }) =>
  androidFingerprints.map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(":", ""), "hex").toString("base64url")}`,
  );

/** The files by which iOS and Android learn that the app may use this domain's passkeys. */
export function associationRoutes(app, { settings: { appId, appleTeamId, androidFingerprints } }) {
  const open = { config: { access: "public" } };

  app.get("/.well-known/apple-app-site-association", open, () => ({
    webcredentials: { apps: appleTeamId ? [`${appleTeamId}.${appId}`] : [] },
  }));

  app.get("/.well-known/assetlinks.json", open, () =>
    androidFingerprints.map((fingerprint) => ({
      relation: ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"],
      target: { namespace: "android_app", package_name: appId, sha256_cert_fingerprints: [fingerprint] },
    })),
  );
}
