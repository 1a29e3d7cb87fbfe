// Crashlytics is built in only when both Firebase files are present: without them the app would crash at launch.
const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };
const hasFirebase = Object.values(FIREBASE_FILES).every((file) => existsSync(path.join(module.path, '..', file)));

module.exports = { FIREBASE_FILES, hasFirebase };
